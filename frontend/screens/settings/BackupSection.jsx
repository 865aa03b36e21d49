import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

import { Icon } from '../../components/Icon.jsx';
import { ListGroup } from '../../components/ListGroup.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { Toggle } from '../../components/Toggle.jsx';
import { useBackUpNow, useSetAutoBackup } from '../../hooks/useBackup.js';
import { useDisconnectDrive, useDriveGate } from '../../hooks/useDrive.js';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { useSettings } from '../../hooks/useSettings.js';
import { formatDayAndTime } from '../../messages/format.js';

function describeAutoBackup({ isPremium, autoBackup, lastBackupAt }) {
  const lastBackup = lastBackupAt
    ? `Last backup ${formatDayAndTime(lastBackupAt)}`
    : 'No backup yet';
  return autoBackup && !isPremium ? `Paused without Premium. ${lastBackup}` : lastBackup;
}

export function BackupSection() {
  const navigation = useNavigation();
  const settings = useSettings();
  const { isPremium, openPaywall } = usePremiumGate();
  const { signIn, isSigningIn, requireDrive } = useDriveGate();
  const backUpNow = useBackUpNow();
  const setAutoBackup = useSetAutoBackup();
  const disconnectDrive = useDisconnectDrive();

  // A session from before a lapse can still restore.
  const canRestore = isPremium || settings.isDriveConnected;
  const lockIcon = <Icon icon={Lock} tone="muted" size={16} />;

  function changeAutoBackup(isEnabled) {
    if (isEnabled) requireDrive(() => setAutoBackup.mutate(true));
    else setAutoBackup.mutate(false);
  }

  return (
    <Section title="Backup" tone="accent">
      <ListGroup>
        {!settings.isDriveConnected && (
          <ListRow
            icon={LogIn}
            iconTone="accent"
            title="Sign in to cloud drive"
            description="Backups go to your Google Drive"
            trailing={!isPremium && lockIcon}
            isBusy={isSigningIn}
            onPress={signIn}
          />
        )}
        <ListRow
          icon={Cloud}
          iconTone="accent"
          title="Auto-backup"
          description={describeAutoBackup(settings)}
          trailing={
            <Toggle label="Auto-backup" value={settings.autoBackup} onChange={changeAutoBackup} />
          }
        />
        <ListRow
          icon={CloudUpload}
          iconTone="accent"
          title="Back up now"
          trailing={!isPremium && lockIcon}
          isBusy={backUpNow.isPending}
          onPress={() => requireDrive(backUpNow.mutate)}
        />
        <ListRow
          icon={CloudDownload}
          iconTone="accent"
          title="Restore"
          trailing={!canRestore && lockIcon}
          onPress={canRestore ? () => navigation.navigate('Restore') : openPaywall}
        />
        {settings.isDriveConnected && (
          <ListRow
            icon={LogOut}
            iconTone="accent"
            title="Disconnect"
            description="Your backups stay in your drive"
            isBusy={disconnectDrive.isPending}
            onPress={() => disconnectDrive.mutate()}
          />
        )}
      </ListGroup>
    </Section>
  );
}
