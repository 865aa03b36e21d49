import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../store/toastStore.js';
import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { useAnnouncement } from '../useAnnouncement.js';
import { FadeView } from '../FadeView.jsx';

const TOAST_KINDS = {
  success: { icon: CircleCheck, durationMs: 3000 },
  info: { icon: Info, durationMs: 4000 },
  error: { icon: CircleAlert, durationMs: 6000 },
};

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute left-4 right-4 items-center"
      style={{ top: insets.top + 8 }}
    >
      {/* It starts half opaque, so that "Saved" is legible in its first frame. */}
      <FadeView initialOpacity={0.5} style={{ maxWidth: '100%' }}>
        <View role="status" className="flex-row items-center gap-2 rounded-3xl bg-ink px-4 py-2.5">
          <Icon icon={TOAST_KINDS[toast.kind].icon} tone="canvas" size={18} />
          <Text variant="strong" tone="canvas" className="shrink">
            {toast.message}
          </Text>
        </View>
      </FadeView>
    </View>
  );
}
