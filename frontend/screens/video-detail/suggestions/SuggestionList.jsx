import { View } from 'react-native';

import { Pill } from '../../../components/Pill.jsx';
import { Spinner } from '../../../components/Spinner.jsx';
import { Text } from '../../../components/Text.jsx';
import { useSuggestions } from '../../../hooks/useSuggestions.js';
import { SuggestionChip } from './SuggestionChip.jsx';

const EMPTY_MESSAGES = {
  untitled: 'Suggestions appear once this video has a title',
  pending: 'Finding suggestions…',
  failed: 'Suggestions unavailable',
  succeeded: 'No more suggestions for this video',
};

export function SuggestionList({ videoId, isPaused }) {
  const { status, suggestions, acceptSuggestion, rejectSuggestion, retryRequest } = useSuggestions(
    videoId,
    { isPaused },
  );
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-2">
      {suggestions.map(({ id, tagName }) => (
        <SuggestionChip
          key={id}
          tagName={tagName}
          onAccept={() => acceptSuggestion(id)}
          onReject={() => rejectSuggestion(id)}
        />
      ))}
      {status === 'pending' && <Spinner />}
      {suggestions.length === 0 && (
        <Text tone="muted" className="shrink">
          {EMPTY_MESSAGES[status]}
        </Text>
      )}
      {status === 'failed' && <Pill label="Try again" onPress={retryRequest} />}
    </View>
  );
}
