import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS } from '../../theme/motion.js';
import { SheetContext } from './SheetContext.js';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const TALL_SNAP_POINTS = ['85%'];
const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

// The library's own background and handle announce themselves as sliders to screen readers.
function Background({ style }) {
  return <View style={style} className="rounded-t-[20px] bg-raised" />;
}

function Handle() {
  return <View className="mb-3 mt-2 h-1 w-9 self-center rounded-full bg-muted opacity-60" />;
}

export function SheetPanel({ isOpen, isTall, onClose, children }) {
  const sheetRef = useRef(null);
  const [phase, setPhase] = useState('opening');
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <SheetContext value={phase}>
      <View className="w-full max-w-[600px] flex-1 self-center" style={styles.passThrough}>
        <BottomSheet
          ref={sheetRef}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose={Boolean(onClose)}
          onChange={() => setPhase('open')}
          onClose={isOpen ? onClose : undefined}
          keyboardBehavior={isTall ? 'fillParent' : 'interactive'}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top}
          backgroundComponent={Background}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          {isTall ? (
            <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </SheetContext>
  );
}
