import { Platform } from 'react-native';

import { useDevControls, waitForDevControls } from './devControls.js';
import { sendControlRequest } from './sendControlRequest.js';

const STORE = Platform.OS === 'android' ? 'google_play' : 'app_store';

let cachedReceipt = null;

async function readStoreControls() {
  await waitForDevControls();
  const controls = useDevControls.getState();
  if (controls.isAirplaneMode || controls.storeState === 'unreachable') {
    throw new Error('The fake store is unreachable');
  }
  return controls;
}

async function getEntitlement() {
  const { storeState } = await readStoreControls();
  if (storeState !== 'premium') return { isPremium: false, receipt: null, canPurchase: true };
  cachedReceipt ??= await sendControlRequest('receipts', { store: STORE });
  return { isPremium: true, receipt: cachedReceipt, canPurchase: true };
}

/** @type {import('@tuckreel/frontend/device/billing.js').Billing} */
export const fakeBilling = {
  getEntitlement,
  restore: getEntitlement,

  async purchase() {
    const { purchaseResult } = await readStoreControls();
    if (purchaseResult === 'cancel') return null;
    if (purchaseResult === 'failure') throw new Error('The fake store declined the purchase');
    useDevControls.setState({ storeState: 'premium' });
    return getEntitlement();
  },
};
