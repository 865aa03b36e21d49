import { TagPicker } from '../../../components/tags/TagPicker.jsx';
import { useTags } from '../../../hooks/useTags.js';
import { toggleFilterTag, useFilterStore } from '../../../store/filterStore.js';

export function FilterTagPicker({ onClose }) {
  const { data: tags = [] } = useTags();
  const tagIds = useFilterStore((state) => state.tagIds);
  return (
    <TagPicker
      title="Filter by tag"
      tags={tags}
      getCheckedState={(tag) => tagIds.includes(tag.id)}
      onPressTag={(tag) => toggleFilterTag(tag.id)}
      onClose={onClose}
    />
  );
}
