import { Dialog } from '../../components/overlays/Dialog.jsx';
import { useDeleteTag } from '../../hooks/useTags.js';
import { formatCount } from '../../messages/format.js';

export function DeleteTagDialog({ tag, onClose }) {
  const deleteTag = useDeleteTag();
  const message =
    tag.videoCount === 0
      ? 'No video has this tag.'
      : `It will be removed from ${formatCount(tag.videoCount, 'video')}. No video is deleted.`;
  return (
    <Dialog
      title={`Delete “${tag.name}”?`}
      message={message}
      confirmLabel="Delete"
      isDestructive
      isBusy={deleteTag.isPending}
      onConfirm={() => deleteTag.mutate(tag.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
