import FolderOpen from 'lucide-react-native/icons/folder-open';
import LogIn from 'lucide-react-native/icons/log-in';

import { ErrorText } from '../../components/ErrorText.jsx';
import { ListGroup } from '../../components/ListGroup.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { ScreenScrollView } from '../../components/ScreenScrollView.jsx';
import { Section } from '../../components/Section.jsx';
import { useDriveGate } from '../../hooks/useDrive.js';
import { usePickBackupFile } from '../../hooks/useRestore.js';
import { useSettings } from '../../hooks/useSettings.js';
import { describeError } from '../../messages/describeError.js';
import { DriveBackupList } from './DriveBackupList.jsx';

export function RestoreSourceStep({ onChoose }) {
  const { isDriveConnected } = useSettings();
  const { signIn, isSigningIn } = useDriveGate();
  const pickFile = usePickBackupFile();

  return (
    <ScreenScrollView className="gap-5 px-4 pt-1">
      <Section title="In your cloud drive" tone="accent">
        {isDriveConnected ? (
          <DriveBackupList onChoose={onChoose} />
        ) : (
          <ListGroup>
            <ListRow
              icon={LogIn}
              iconTone="accent"
              title="Sign in to cloud drive"
              isBusy={isSigningIn}
              onPress={signIn}
            />
          </ListGroup>
        )}
      </Section>
      <Section title="Somewhere else" tone="accent">
        <ListGroup>
          <ListRow
            icon={FolderOpen}
            iconTone="accent"
            title="Choose a file"
            description="For a backup that isn't listed above"
            isBusy={pickFile.isPending}
            onPress={() => pickFile.mutate(undefined, { onSuccess: (source) => onChoose(source) })}
          />
        </ListGroup>
        {pickFile.isError && <ErrorText message={describeError(pickFile.error)} />}
      </Section>
    </ScreenScrollView>
  );
}
