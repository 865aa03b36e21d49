import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../theme/motion.js';

/** Fades in when mounted, and out when `isVisible` turns false. */
export function FadeView({ isVisible = true, initialOpacity = 0, style, children }) {
  const opacity = useSharedValue(initialOpacity);
  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [isVisible, opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, opacityStyle]}>{children}</Animated.View>;
}
