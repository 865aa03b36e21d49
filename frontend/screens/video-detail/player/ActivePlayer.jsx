import { useWindowDimensions, View } from 'react-native';

import { Spinner } from '../../../components/Spinner.jsx';
import { useDevice } from '../../../hooks/useServices.js';

// Leaves room for the header and for content below the player to scroll by.
const MAX_WINDOW_HEIGHT_FRACTION = 0.68;

export function ActivePlayer({ page, isLoading, ...viewProps }) {
  const { PlayerView } = useDevice();
  const { height: windowHeight } = useWindowDimensions();
  const { aspectRatio } = page;
  const maxWidth = windowHeight * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio;

  return (
    <View className="items-center bg-panel">
      <View className="w-full" style={{ maxWidth }}>
        <View style={{ aspectRatio }}>
          <PlayerView page={page} {...viewProps} />
        </View>
      </View>
      {isLoading && (
        <View className="absolute inset-0 items-center justify-center bg-panel">
          <Spinner />
        </View>
      )}
    </View>
  );
}
