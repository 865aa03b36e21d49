import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { describeRestore } from '../../messages/describeRestore.js';

export function RestoreSummary({ summary, onDone }) {
  return (
    <EmptyState icon={CircleCheck} title="Restore complete" description={describeRestore(summary)}>
      <Button label="Done" onPress={onDone} className="min-w-40" />
    </EmptyState>
  );
}
