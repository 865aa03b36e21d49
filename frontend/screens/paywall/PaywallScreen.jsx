import { useIsFocused } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AccentGradient } from '../../components/AccentGradient.jsx';
import { Icon } from '../../components/Icon.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { ListGroup } from '../../components/ListGroup.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../components/ScreenScrollView.jsx';
import { Text } from '../../components/Text.jsx';
import { useSettings } from '../../hooks/useSettings.js';
import { PurchaseActions } from './PurchaseActions.jsx';

const BENEFITS = [
  {
    icon: Sparkles,
    title: 'AI-suggested tags',
    description: 'Tag ideas for every video, which improve as they learn your habits',
  },
  { icon: Palette, title: 'Extra themes', description: 'Neon Cyber and Midnight Aurora' },
  {
    icon: CloudUpload,
    title: 'Automatic backup',
    description: 'Kept in your own cloud drive, ready to restore on any device',
  },
];

export function PaywallScreen({ navigation }) {
  const { isPremium } = useSettings();
  // It closes on an upgrade only: after a lapse, the first render can still see premium.
  const [wasFree, setWasFree] = useState(false);
  if (!isPremium && !wasFree) setWasFree(true);
  const shouldClose = useIsFocused() && isPremium && wasFree;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton label="Close" icon={X} onPress={() => navigation.goBack()} />}
      />
      <ScreenScrollView className="gap-6 px-4">
        <View className="grow items-center justify-center gap-2">
          <AccentGradient className="mb-3 h-20 w-20 items-center justify-center rounded-3xl">
            <Icon icon={Crown} tone="on-accent" size={40} />
          </AccentGradient>
          <Text variant="display" role="heading" className="text-center">
            Tuckreel Premium
          </Text>
          <Text tone="muted" className="text-center">
            Less sorting, and nothing to lose.
          </Text>
        </View>
        <ListGroup>
          {BENEFITS.map((benefit) => (
            <ListRow key={benefit.title} {...benefit} iconTone="accent" className="my-1" />
          ))}
        </ListGroup>
        <PurchaseActions />
      </ScreenScrollView>
    </Screen>
  );
}
