import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '../store/toastStore.js';
import { REMOTE_QUERY } from './queryClient.js';
import { queryKeys } from './queryKeys.js';
import { useServices } from './useServices.js';
import { useSettings } from './useSettings.js';

/** The gate of every locked feature: `requirePremium(action)` runs it or opens the Paywall. */
export function usePremiumGate() {
  const { isPremium } = useSettings();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall');
  const requirePremium = (action) => (isPremium ? action() : openPaywall());
  return { isPremium, openPaywall, requirePremium };
}

/** Returns false once it is known that this build has no store. */
export function useCanPurchase() {
  const { premium } = useServices();
  const { data: entitlement } = useQuery({
    ...REMOTE_QUERY,
    queryKey: queryKeys.entitlement,
    queryFn: premium.refreshEntitlement,
  });
  return entitlement?.canPurchase ?? true;
}

export function usePurchasePremium() {
  const { premium } = useServices();
  return useMutation({
    mutationFn: premium.purchasePremium,
    onSuccess(isPurchased) {
      if (isPurchased) showToast('Welcome to Premium');
    },
  });
}

export function useRestorePurchases() {
  const { premium } = useServices();
  return useMutation({
    mutationFn: premium.restorePurchases,
    onSuccess: () => showToast('Premium restored'),
  });
}
