import { Dialog } from '../../components/overlays/Dialog.jsx';
import { useDeleteVideos } from '../../hooks/useVideos.js';
import { formatCount } from '../../messages/format.js';

export function DeleteVideosDialog({ videoIds, onClose }) {
  const deleteVideos = useDeleteVideos();
  const isSingle = videoIds.length === 1;
  return (
    <Dialog
      title={isSingle ? 'Delete this video?' : `Delete ${formatCount(videoIds.length, 'video')}?`}
      message={`${isSingle ? 'The link and its note' : 'The links and their notes'} will be removed from your library. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      isBusy={deleteVideos.isPending}
      onConfirm={() => deleteVideos.mutate(videoIds, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
