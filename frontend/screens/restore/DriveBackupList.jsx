import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Icon } from '../../components/Icon.jsx';
import { ListGroup } from '../../components/ListGroup.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { useDriveBackups } from '../../hooks/useRestore.js';
import { describeError } from '../../messages/describeError.js';
import { capitalizeText, formatCount, formatDayAndTime } from '../../messages/format.js';

export function DriveBackupList({ onChoose }) {
  const { data: backups, error, isPending, refetch } = useDriveBackups();
  return (
    <ListGroup>
      {isPending && <ListRow title="Looking for backups…" isBusy />}
      {error && (
        <ListRow
          icon={RefreshCw}
          iconTone="danger"
          title="Try again"
          description={describeError(error)}
          onPress={() => refetch()}
        />
      )}
      {backups?.length === 0 && (
        <ListRow title="No backups yet" description="Make one with “Back up now” in Settings." />
      )}
      {backups?.map((backup) => (
        <ListRow
          key={backup.id}
          icon={Cloud}
          iconTone="accent"
          title={capitalizeText(formatDayAndTime(backup.createdAt))}
          description={formatCount(backup.videoCount, 'video')}
          trailing={<Icon icon={ChevronRight} tone="muted" size={18} />}
          onPress={() => onChoose(backup)}
        />
      ))}
    </ListGroup>
  );
}
