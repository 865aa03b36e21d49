import { usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useRestoreBackup } from '../../hooks/useRestore.js';
import { describeError } from '../../messages/describeError.js';
import { RestoreModeStep } from './RestoreModeStep.jsx';
import { RestoreProgress } from './RestoreProgress.jsx';
import { RestoreSourceStep } from './RestoreSourceStep.jsx';
import { RestoreSummary } from './RestoreSummary.jsx';

export function RestoreScreen({ navigation }) {
  const [source, setSource] = useState(null);
  const { mutation, progress, cancelDownload } = useRestoreBackup();
  // The screen stays until the result is known, so that a failure is always seen.
  usePreventRemove(mutation.isPending, () => {});

  const closeScreen = () => navigation.goBack();
  function restartFlow() {
    mutation.reset();
    setSource(null);
  }
  const handleBack = source && !mutation.isSuccess ? restartFlow : closeScreen;

  return (
    <Screen>
      <ScreenHeader title="Restore" onBack={mutation.isPending ? undefined : handleBack} />
      {!source && <RestoreSourceStep onChoose={setSource} />}
      {source && mutation.isIdle && (
        <RestoreModeStep source={source} onChoose={(mode) => mutation.mutate({ source, mode })} />
      )}
      {mutation.isPending && <RestoreProgress progress={progress} onCancel={cancelDownload} />}
      {mutation.isSuccess && (
        <RestoreSummary
          summary={mutation.data}
          onDone={() => navigation.popTo('Tabs', { screen: 'Library' })}
        />
      )}
      {mutation.isError && (
        <EmptyState
          icon={TriangleAlert}
          title="Your library is unchanged"
          description={describeError(mutation.error)}
        >
          <Button label="Choose a backup" onPress={restartFlow} />
        </EmptyState>
      )}
    </Screen>
  );
}
