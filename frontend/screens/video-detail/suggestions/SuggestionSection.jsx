import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Icon } from '../../../components/Icon.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Section } from '../../../components/Section.jsx';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { SuggestionList } from './SuggestionList.jsx';

export function SuggestionSection({ videoId, isPaused }) {
  const { isPremium, openPaywall } = usePremiumGate();
  if (isPremium) {
    return (
      <Section title="AI suggestions" icon={Sparkles}>
        <SuggestionList videoId={videoId} isPaused={isPaused} />
      </Section>
    );
  }
  return (
    <ListRow
      icon={Lock}
      iconTone="accent"
      title="AI suggestions"
      description="Tag ideas come with Premium"
      aria-label="AI suggestions, locked"
      trailing={<Icon icon={ChevronRight} tone="muted" size={18} />}
      onPress={openPaywall}
      className="rounded-xl bg-panel px-4"
    />
  );
}
