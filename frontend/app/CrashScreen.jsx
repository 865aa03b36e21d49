import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../components/Button.jsx';
import { EmptyState } from '../components/EmptyState.jsx';
import { Screen } from '../components/Screen.jsx';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        description="Your videos and tags are safe."
      >
        <Button label="Back to library" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
