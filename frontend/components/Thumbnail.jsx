import clsx from 'clsx';
import { Image } from 'expo-image';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../theme/motion.js';
import { Icon } from './Icon.jsx';

// YouTube pads 16:9 pictures to 4:3 with black bars, so 4:3 is cropped like a wide picture.
const MIN_CROPPED_ASPECT_RATIO = 1.25;
// Enlarged, so that the blur's faded edges fall outside the frame.
const BACKDROP_STYLE = [StyleSheet.absoluteFill, { transform: [{ scale: 1.5 }] }];

/**
 * A 16:9 picture over a placeholder. An upright picture shows whole, over a blurred copy.
 * `isLikelyUpright` applies until the picture's size is known.
 */
export function Thumbnail({ uri, isLikelyUpright = false, onError, className, children }) {
  const [measurement, setMeasurement] = useState(null);
  const isUpright =
    measurement && measurement.uri === uri ? measurement.isUpright : isLikelyUpright;
  const imageProps = {
    source: uri,
    recyclingKey: uri,
    cachePolicy: 'memory-disk',
    transition: useReducedMotion() ? 0 : ANIMATION_DURATION_MS,
    style: StyleSheet.absoluteFill,
    accessibilityLabel: '',
  };

  function handleLoad({ source }) {
    const isSourceUpright = source.width / source.height < MIN_CROPPED_ASPECT_RATIO;
    if (isSourceUpright !== isUpright) setMeasurement({ uri, isUpright: isSourceUpright });
  }

  return (
    <View
      className={clsx(
        'aspect-video items-center justify-center overflow-hidden bg-panel',
        className,
      )}
    >
      {!uri && (
        <View testID="thumbnail-placeholder" className="opacity-50">
          <Icon icon={Clapperboard} tone="muted" size={28} />
        </View>
      )}
      {uri && isUpright && <Image {...imageProps} blurRadius={12} style={BACKDROP_STYLE} />}
      {uri && (
        <Image
          {...imageProps}
          contentFit={isUpright ? 'contain' : 'cover'}
          onLoad={handleLoad}
          onError={onError}
        />
      )}
      {children}
    </View>
  );
}
