import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';

import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { QueryStatus } from '../../components/QueryStatus.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { SortMenu } from '../../components/SortMenu.jsx';
import { useTags } from '../../hooks/useTags.js';
import { TagActionOverlays } from './TagActionOverlays.jsx';
import { TagList } from './TagList.jsx';

const SORT_LABELS = { name: 'Name', use: 'Most used' };

export function TagsScreen() {
  const tagsQuery = useTags();
  const tags = tagsQuery.data;
  const [sortOrder, setSortOrder] = useState('name');
  const [action, setAction] = useState(null);
  const startCreating = () => setAction({ type: 'edit' });

  return (
    <Screen isTab>
      <ScreenHeader title="Tags">
        {tags?.length > 1 && (
          <SortMenu labels={SORT_LABELS} value={sortOrder} onChange={setSortOrder} />
        )}
        <IconButton label="New tag" icon={Plus} onPress={startCreating} />
      </ScreenHeader>
      {!tags && <QueryStatus query={tagsQuery} errorTitle="Can't load your tags" />}
      {tags?.length === 0 && (
        <EmptyState
          icon={Tags}
          title="No tags yet"
          description="Sort your videos your own way: by topic, mood or project."
        >
          <Button label="Make your first tag" onPress={startCreating} />
        </EmptyState>
      )}
      {tags?.length > 0 && (
        <TagList
          tags={tags}
          sortOrder={sortOrder}
          onOpenMenu={(tag) => setAction({ type: 'menu', tag })}
        />
      )}
      <TagActionOverlays action={action} onChangeAction={setAction} />
    </Screen>
  );
}
