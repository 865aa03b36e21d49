import { useIsFocused } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';

import { IconButton } from '../../components/IconButton.jsx';
import { Sheet } from '../../components/overlays/Sheet.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useBackButton } from '../../components/useBackButton.js';
import { useSelectMatchingVideos } from '../../hooks/useVideos.js';
import { formatNumber } from '../../messages/format.js';
import { clearSelection, useSelectionStore } from '../../store/selectionStore.js';
import { DeleteVideosDialog } from '../shared/DeleteVideosDialog.jsx';
import { VideoTagPicker } from '../shared/VideoTagPicker.jsx';

/** Replaces the Library's header during multi-select. */
export function SelectionBar() {
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const videoIds = useMemo(() => [...selectedIds], [selectedIds]);
  const selectMatchingVideos = useSelectMatchingVideos();
  const [action, setAction] = useState(null);
  const closeAction = () => setAction(null);
  useBackButton(clearSelection, useIsFocused());

  return (
    <>
      <ScreenHeader
        title={`${formatNumber(videoIds.length)} selected`}
        titleVariant="strong"
        leading={<IconButton label="Cancel selection" icon={X} onPress={clearSelection} />}
      >
        <IconButton
          label="Select all"
          icon={ListChecks}
          onPress={() => selectMatchingVideos.mutate()}
        />
        <IconButton label="Add tag" icon={Tag} onPress={() => setAction('tag')} />
        <IconButton label="Delete" icon={Trash} tone="danger" onPress={() => setAction('delete')} />
      </ScreenHeader>
      <Sheet label="Choose tags" isTall onClose={closeAction}>
        {action === 'tag' && <VideoTagPicker videoIds={videoIds} onClose={closeAction} />}
      </Sheet>
      {action === 'delete' && <DeleteVideosDialog videoIds={videoIds} onClose={closeAction} />}
    </>
  );
}
