import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { showErrorToast, showToast } from '../store/toastStore.js';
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
  /** Shows a feature's error. A lapse that only the store knew about opens the Paywall. */
  const showFeatureError = (error) =>
    error.code === 'premium_required' && !error.status ? openPaywall() : showErrorToast(error);
  return { isPremium, openPaywall, requirePremium, showFeatureError };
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
