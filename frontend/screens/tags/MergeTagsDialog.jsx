import { Dialog } from '../../components/overlays/Dialog.jsx';
import { useMergeTags } from '../../hooks/useTags.js';
import { formatCount } from '../../messages/format.js';

export function MergeTagsDialog({ sourceTag, targetTag, onClose }) {
  const mergeTags = useMergeTags();
  const tagIds = { sourceTagId: sourceTag.id, targetTagId: targetTag.id };
  return (
    <Dialog
      title={`Merge into “${targetTag.name}”?`}
      message={`“${targetTag.name}” will replace “${sourceTag.name}” on ${formatCount(sourceTag.videoCount, 'video')}. This can't be undone.`}
      confirmLabel="Merge"
      isBusy={mergeTags.isPending}
      onConfirm={() => mergeTags.mutate(tagIds, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
