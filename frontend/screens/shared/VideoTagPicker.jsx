import { TagPicker } from '../../components/tags/TagPicker.jsx';
import { useTagging } from '../../hooks/useTagging.js';
import { useTags } from '../../hooks/useTags.js';
import { formatCount } from '../../messages/format.js';

/** The tag picker bound to one or more videos. */
export function VideoTagPicker({ videoIds, onClose }) {
  const { data: tags } = useTags();
  const { getCheckedState, toggleTag, addNewTag } = useTagging(videoIds);
  if (!tags) return null;
  return (
    <TagPicker
      title={videoIds.length === 1 ? 'Choose tags' : `Tag ${formatCount(videoIds.length, 'video')}`}
      tags={tags}
      getCheckedState={getCheckedState}
      onPressTag={toggleTag}
      onCreate={addNewTag}
      onClose={onClose}
    />
  );
}
