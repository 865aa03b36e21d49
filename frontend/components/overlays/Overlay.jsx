import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { registerOverlay, useOverlayStore } from '../../store/overlayStore.js';
import { useAnnouncement } from '../useAnnouncement.js';
import { useBackButton } from '../useBackButton.js';
import { FadeView } from '../FadeView.jsx';

/**
 * The modal layer under sheets and dialogs. It uses a portal inside the themed root instead of
 * `Modal`, whose separate native window would cover toasts and later shares. Without `onClose`, only
 * its content can close it.
 */
export function Overlay({ label, isOpen = true, onClose, children }) {
  const overlayId = useId();
  const isTopmost = useOverlayStore((state) => state.overlays.at(-1)?.id === overlayId);
  const requestClose = () => onClose?.();
  const handleCloseRequest = useEffectEvent(requestClose);
  useEffect(() => {
    if (!isOpen) return undefined;
    return registerOverlay({ id: overlayId, close: () => handleCloseRequest() });
  }, [isOpen, overlayId]);
  // A keyboard left open by the previous layer would cover this one.
  useLayoutEffect(() => Keyboard.dismiss(), [isOpen]);
  useBackButton(requestClose, isOpen);
  useAnnouncement(isOpen && label);

  return (
    <Portal>
      <View
        key={overlayId}
        role="dialog"
        aria-label={label}
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        accessibilityViewIsModal={isTopmost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        className="absolute inset-0"
      >
        <FadeView isVisible={isOpen} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            disabled={!onClose}
            onPress={onClose}
            className="flex-1 bg-scrim"
          />
        </FadeView>
        {children}
      </View>
    </Portal>
  );
}
