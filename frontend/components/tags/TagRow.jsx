import clsx from 'clsx';
import { View } from 'react-native';

import { formatCount } from '../../messages/format.js';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { TagDot } from './TagDot.jsx';

/** A list row with a tag's color, name and video count. */
export function TagRow({ tag, trailing, className, ...props }) {
  return (
    <Touchable
      className={clsx('min-h-14 flex-row items-center gap-3.5 py-2', className)}
      {...props}
    >
      <TagDot color={tag.color} />
      <View className="flex-1 flex-row">
        <Text variant="label" numberOfLines={2} className="shrink">
          {tag.name}
        </Text>
      </View>
      <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.4}>
        {formatCount(tag.videoCount, 'video')}
      </Text>
      {trailing}
    </Touchable>
  );
}
