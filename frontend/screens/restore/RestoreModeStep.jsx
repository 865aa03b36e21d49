import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import { useState } from 'react';
import { View } from 'react-native';

import { ListGroup } from '../../components/ListGroup.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Dialog } from '../../components/overlays/Dialog.jsx';
import { ScreenScrollView } from '../../components/ScreenScrollView.jsx';
import { Text } from '../../components/Text.jsx';
import { useVideoCount } from '../../hooks/useVideos.js';
import { formatCount, formatDayAndTime } from '../../messages/format.js';

export function RestoreModeStep({ source, onChoose }) {
  const { data: localVideoCount = 0 } = useVideoCount();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const backupVideos = formatCount(source.videoCount, 'video');

  return (
    <ScreenScrollView className="gap-5 px-4 pt-1">
      <View>
        <Text variant="strong">Backup from {formatDayAndTime(source.createdAt)}</Text>
        <Text tone="muted">{backupVideos}</Text>
      </View>
      <ListGroup>
        <ListRow
          icon={Merge}
          iconTone="accent"
          title="Merge"
          description="Add the backup to your library. No video or tag is removed."
          onPress={() => onChoose('merge')}
        />
        <ListRow
          icon={Replace}
          title="Replace library"
          description="Remove what is on this device and use the backup instead."
          isDestructive
          onPress={() => setIsConfirmingReplace(true)}
        />
      </ListGroup>
      {isConfirmingReplace && (
        <Dialog
          title="Replace your library?"
          message={`The ${formatCount(localVideoCount, 'video')} on this device will be replaced by the ${backupVideos} in this backup.`}
          confirmLabel="Replace"
          isDestructive
          onConfirm={() => onChoose('replace')}
          onCancel={() => setIsConfirmingReplace(false)}
        />
      )}
    </ScreenScrollView>
  );
}
