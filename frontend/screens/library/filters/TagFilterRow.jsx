import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';

import { Sheet } from '../../../components/overlays/Sheet.jsx';
import { Pill } from '../../../components/Pill.jsx';
import { TagChip } from '../../../components/tags/TagChip.jsx';
import { updateFilter, useFilterStore } from '../../../store/filterStore.js';
import { FilterRow } from './FilterRow.jsx';
import { FilterTagPicker } from './FilterTagPicker.jsx';
import { useFilterChips } from './useFilterChips.js';

export function TagFilterRow() {
  const tagIds = useFilterStore((state) => state.tagIds);
  const includesUntagged = useFilterStore((state) => state.includesUntagged);
  const { chips, pinnedTagIds, toggleChip } = useFilterChips(tagIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  if (chips.length === 0) return null;

  return (
    <>
      {/* A new key scrolls the row back to its pinned chips. */}
      <FilterRow key={pinnedTagIds.join()} label="Filter by tag">
        <Pill label="All tags" icon={Tags} onPress={() => setIsPickerOpen(true)} />
        {chips.map((tag) => (
          <TagChip
            key={tag.id}
            role="checkbox"
            tag={tag}
            isChecked={tagIds.includes(tag.id)}
            onPress={() => toggleChip(tag.id)}
          />
        ))}
        <Pill
          role="checkbox"
          label="Untagged"
          isActive={includesUntagged}
          onPress={() => updateFilter({ includesUntagged: !includesUntagged })}
        />
      </FilterRow>
      <Sheet label="All tags" isTall onClose={closePicker}>
        {isPickerOpen && <FilterTagPicker onClose={closePicker} />}
      </Sheet>
    </>
  );
}
