import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** A soft patch of `color` behind the top of a screen. */
export function ThemeWash({ color, centerX, centerY }) {
  const gradientId = useId();
  return (
    <View className="absolute left-0 right-0 top-0 h-[360px]" aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={centerX} cy={centerY} r="80%">
            <Stop offset="0" stopColor={color} stopOpacity={0.6} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
