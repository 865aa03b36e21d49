import { View } from 'react-native';

export function TagDot({ color, size = 14 }) {
  return (
    <View className="rounded-full" style={{ backgroundColor: color, width: size, height: size }} />
  );
}
