import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon.jsx';
import { IconButton } from '../IconButton.jsx';
import { Text } from '../Text.jsx';
import { Touchable } from '../Touchable.jsx';
import { ColorSwatches } from './ColorSwatches.jsx';
import { TagChip } from './TagChip.jsx';

/** Offers to create `tag`, with a way to change its color first. */
export function CreateTagRow({ tag, onChangeColor, onCreate }) {
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  return (
    <View className="border-b border-line">
      <View className="flex-row items-center pl-4 pr-1.5">
        <Touchable onPress={onCreate} className="min-h-14 flex-1 flex-row items-center gap-2.5">
          <Icon icon={Plus} tone="accent" size={18} />
          <Text variant="strong" tone="accent">
            Create
          </Text>
          <TagChip tag={tag} />
        </Touchable>
        <IconButton
          label="Change colour"
          icon={Palette}
          aria-expanded={isPaletteOpen}
          onPress={() => setIsPaletteOpen(!isPaletteOpen)}
        />
      </View>
      {isPaletteOpen && (
        <View className="px-4 pb-3">
          <ColorSwatches value={tag.color} onChange={onChangeColor} />
        </View>
      )}
    </View>
  );
}
