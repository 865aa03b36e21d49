import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_BUTTON_WIDTH = 110;

/** Lays buttons out at equal widths, and stacks them when large text leaves too little room. */
export function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (button) => (
        <View className="shrink grow" style={{ flexBasis: MIN_BUTTON_WIDTH * fontScale }}>
          {button}
        </View>
      ))}
    </View>
  );
}
