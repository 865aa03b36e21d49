import { Screen } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../components/ScreenScrollView.jsx';
import { Text } from '../../components/Text.jsx';
import { useDevice } from '../../hooks/useServices.js';
import { BackupBanner } from '../shared/BackupBanner.jsx';
import { BackupSection } from './BackupSection.jsx';
import { DataSection } from './DataSection.jsx';
import { PremiumCard } from './PremiumCard.jsx';
import { RestoreOfferDialog } from './RestoreOfferDialog.jsx';
import { ThemePicker } from './ThemePicker.jsx';

export function SettingsScreen() {
  const { appVersion } = useDevice();
  return (
    <Screen isTab>
      <ScreenHeader title="Settings" />
      <BackupBanner />
      <ScreenScrollView className="gap-5 px-4 pt-1">
        <PremiumCard />
        <ThemePicker />
        <BackupSection />
        <DataSection />
        <Text variant="caption" tone="muted" className="text-center">
          Tuckreel version {appVersion}
        </Text>
      </ScreenScrollView>
      <RestoreOfferDialog />
    </Screen>
  );
}
