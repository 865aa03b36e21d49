import { Dialog } from '../../components/overlays/Dialog.jsx';
import { useEraseAllData } from '../../hooks/useSettings.js';
import { useTags } from '../../hooks/useTags.js';
import { useVideoCount } from '../../hooks/useVideos.js';
import { formatCount } from '../../messages/format.js';

export function EraseDialog({ onClose }) {
  const { data: videoCount } = useVideoCount();
  const { data: tags } = useTags();
  const eraseAllData = useEraseAllData();
  if (videoCount === undefined || !tags) return null;

  return (
    <Dialog
      title="Erase all data?"
      message={`This deletes ${formatCount(videoCount, 'video')}, ${formatCount(tags.length, 'tag')} and your settings from this device. Backups in your cloud drive stay.`}
      confirmLabel="Erase"
      isDestructive
      isBusy={eraseAllData.isPending}
      onConfirm={() => eraseAllData.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
