import { View } from 'react-native';

import { Button } from '../../components/Button.jsx';
import { Text } from '../../components/Text.jsx';
import { useCanPurchase, usePurchasePremium, useRestorePurchases } from '../../hooks/usePremium.js';
import { describeError } from '../../messages/describeError.js';

export function PurchaseActions() {
  const canPurchase = useCanPurchase();
  const purchasePremium = usePurchasePremium();
  const restorePurchases = useRestorePurchases();
  const isDisabled = !canPurchase || purchasePremium.isPending || restorePurchases.isPending;

  return (
    <View className="grow justify-end gap-2">
      <Text variant="detail" tone="muted" className="pb-2 text-center">
        {canPurchase
          ? 'Your app store shows the price before you pay. Cancel there at any time.'
          : describeError({ code: 'purchases_unavailable' })}
      </Text>
      <Button
        label="Subscribe"
        disabled={isDisabled}
        isBusy={purchasePremium.isPending}
        onPress={() => purchasePremium.mutate()}
      />
      <Button
        label="Restore purchases"
        variant="text"
        disabled={isDisabled}
        isBusy={restorePurchases.isPending}
        onPress={() => restorePurchases.mutate()}
      />
    </View>
  );
}
