import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRefreshMetadata } from '../../hooks/useVideos.js';
import { describeLookup } from '../../messages/describeLookup.js';
import { DeleteVideosDialog } from '../shared/DeleteVideosDialog.jsx';

export function VideoActions({ video }) {
  const refreshMetadata = useRefreshMetadata();
  const isOnline = useIsOnline();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <View>
      <ListRow
        icon={RefreshCw}
        title="Refresh metadata"
        description={describeLookup(video, isOnline)}
        onPress={() => refreshMetadata.mutate(video.id)}
        className="border-b border-line"
      />
      <ListRow
        icon={Trash}
        title="Delete"
        isDestructive
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <DeleteVideosDialog videoIds={[video.id]} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </View>
  );
}
