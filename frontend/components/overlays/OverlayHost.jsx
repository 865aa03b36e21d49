import { PortalProvider } from '@gorhom/portal';
import { View } from 'react-native';

import { useOverlayStore } from '../../store/overlayStore.js';
import { ToastHost } from './ToastHost.jsx';

/** Stacks the screens, then sheets and dialogs, then toasts. */
export function OverlayHost({ children }) {
  const hasOverlay = useOverlayStore((state) => state.overlays.length > 0);
  return (
    <>
      <PortalProvider>
        <View className="flex-1" aria-hidden={hasOverlay} collapsable={false}>
          {children}
        </View>
      </PortalProvider>
      <ToastHost />
    </>
  );
}
