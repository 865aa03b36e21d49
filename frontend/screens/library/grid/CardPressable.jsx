import { useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '../../../components/Touchable.jsx';

const LONG_PRESS_DURATION_MS = 400;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** Calls `onPress` or `onLongPress` for a touch, never both. */
export function CardPressable({ onPress, onLongPress, ...props }) {
  const didLongPress = useRef(false);

  function handleTouchBegin() {
    didLongPress.current = false;
  }

  function handleLongPress() {
    didLongPress.current = true;
    onLongPress();
  }

  function handlePress() {
    if (!didLongPress.current) onPress();
    didLongPress.current = false;
  }

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onBegin(handleTouchBegin)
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
