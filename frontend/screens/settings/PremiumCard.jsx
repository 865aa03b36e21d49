import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';

import { AccentGradient } from '../../components/AccentGradient.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { usePremiumGate } from '../../hooks/usePremium.js';

export function PremiumCard() {
  const { isPremium, openPaywall } = usePremiumGate();
  const card = (
    <AccentGradient className="flex-row items-center gap-3.5 rounded-2xl p-4">
      <Icon icon={Crown} tone="on-accent" size={26} />
      <View className="flex-1">
        <Text variant="strong" tone="on-accent">
          {isPremium ? 'Premium is active' : 'Upgrade to Premium'}
        </Text>
        <Text variant="detail" tone="on-accent">
          AI tags, themes and backup
        </Text>
      </View>
      {!isPremium && <Icon icon={ChevronRight} tone="on-accent" />}
    </AccentGradient>
  );
  return isPremium ? card : <Touchable onPress={openPaywall}>{card}</Touchable>;
}
