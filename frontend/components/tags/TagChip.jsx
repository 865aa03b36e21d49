import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { getTagTint } from './getTagTint.js';
import { TagDot } from './TagDot.jsx';

/** A tag's chip. It is a button when `onPress` is set, and keeps its width when checked. */
export function TagChip({ tag, isChecked, trailingIcon, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const colorStyle = {
    backgroundColor: getTagTint(tag.color),
    borderColor: isChecked ? tag.color : 'transparent',
  };
  return (
    <Container
      aria-checked={isChecked}
      hitSlop={4}
      className="min-h-9 max-w-full shrink flex-row items-center gap-1 rounded-full border-2 pl-1.5 pr-2.5"
      style={colorStyle}
      {...props}
    >
      <View className="w-4 items-center">
        {isChecked ? <Icon icon={Check} size={15} /> : <TagDot color={tag.color} size={8} />}
      </View>
      <Text variant="chip" numberOfLines={1} className="shrink">
        {tag.name}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} />}
    </Container>
  );
}
