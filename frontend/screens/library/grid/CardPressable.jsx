import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '../../../components/Touchable.jsx';

const LONG_PRESS_DURATION_MS = 400;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** Calls `onPress` or `onLongPress` for a touch, never both. */
export function CardPressable({ onPress, onLongPress, ...props }) {
  const [didLongPress, setDidLongPress] = useState(false);

  function handleLongPress() {
    setDidLongPress(true);
    onLongPress();
  }

  function handlePress() {
    if (!didLongPress) onPress();
    setDidLongPress(false);
  }

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onBegin(() => setDidLongPress(false))
    .onStart(handleLongPress);

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        <Touchable
          onPress={handlePress}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onLongPress}
          {...props}
        />
      </View>
    </GestureDetector>
  );
}
