import { sortTagsByUse } from '@tuckreel/core/tags/tagLists.js';
import Tags from 'lucide-react-native/icons/tags';
import { useCallback, useState } from 'react';

import { Sheet } from '../../../components/overlays/Sheet.jsx';
import { Pill } from '../../../components/Pill.jsx';
import { TagChip } from '../../../components/tags/TagChip.jsx';
import { useTagChips } from '../../../hooks/useTags.js';
import { toggleFilterTag, updateFilter, useFilterStore } from '../../../store/filterStore.js';
import { FilterRow } from './FilterRow.jsx';
import { FilterTagPicker } from './FilterTagPicker.jsx';

const MAX_CHIP_COUNT = 12;

/** Returns the most used tags, after any active tag that is not among them. */
function chooseVisibleTags(tags, activeTagIds) {
  const tagsByUse = sortTagsByUse(tags);
  const otherActiveTags = tagsByUse
    .slice(MAX_CHIP_COUNT)
    .filter((tag) => activeTagIds.includes(tag.id));
  return [...otherActiveTags, ...tagsByUse.slice(0, MAX_CHIP_COUNT)];
}

export function TagFilterRow() {
  const tagIds = useFilterStore((state) => state.tagIds);
  const includesUntagged = useFilterStore((state) => state.includesUntagged);
  const visibleTags = useTagChips(useCallback((tags) => chooseVisibleTags(tags, tagIds), [tagIds]));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  if (visibleTags.length === 0) return null;

  return (
    <FilterRow label="Filter by tag">
      <Pill label="All tags" icon={Tags} onPress={() => setIsPickerOpen(true)} />
      {visibleTags.map((tag) => (
        <TagChip
          key={tag.id}
          role="checkbox"
          tag={tag}
          isChecked={tagIds.includes(tag.id)}
          onPress={() => toggleFilterTag(tag.id)}
        />
      ))}
      <Pill
        role="checkbox"
        label="Untagged"
        isActive={includesUntagged}
        onPress={() => updateFilter({ includesUntagged: !includesUntagged })}
      />
      <Sheet label="All tags" isTall onClose={closePicker}>
        {isPickerOpen && <FilterTagPicker onClose={closePicker} />}
      </Sheet>
    </FilterRow>
  );
}
