import Share2 from 'lucide-react-native/icons/share-2';

import { EmptyState } from '../../components/EmptyState.jsx';
import { QueryStatus } from '../../components/QueryStatus.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useHasVideos } from '../../hooks/useVideos.js';
import { selectIsSelecting, useSelectionStore } from '../../store/selectionStore.js';
import { BackupBanner } from '../shared/BackupBanner.jsx';
import { AddButton } from './AddButton.jsx';
import { LibraryFilters } from './filters/LibraryFilters.jsx';
import { VideoGrid } from './grid/VideoGrid.jsx';
import { LibraryHeader } from './LibraryHeader.jsx';
import { OfflineNotice } from './OfflineNotice.jsx';
import { SelectionBar } from './SelectionBar.jsx';

export function LibraryScreen() {
  const hasVideosQuery = useHasVideos();
  const hasVideos = hasVideosQuery.data;
  const isSelecting = useSelectionStore(selectIsSelecting);

  return (
    <Screen isTab>
      {isSelecting ? <SelectionBar /> : <LibraryHeader canSort={hasVideos} />}
      <BackupBanner />
      {hasVideos === undefined && (
        <QueryStatus query={hasVideosQuery} errorTitle="Can't load your library" />
      )}
      {hasVideos === false && (
        <EmptyState icon={Share2} title="No videos yet — share a link from any app or tap Add." />
      )}
      {hasVideos && (
        <>
          <LibraryFilters />
          <OfflineNotice />
          <VideoGrid />
        </>
      )}
      {!isSelecting && <AddButton />}
    </Screen>
  );
}
