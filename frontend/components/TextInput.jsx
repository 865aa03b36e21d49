import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { useTheme } from '../theme/ThemeContext.js';
import { SheetContext } from './overlays/SheetContext.js';

// A style object, because BottomSheetTextInput takes no class names.
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  paddingHorizontal: 0,
  paddingVertical: 11,
  fontFamily: 'Inter-Regular',
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** A themed input without a frame. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({ autoFocus = false, style, ...props }) {
  const { colors, isDark } = useTheme();
  const sheetPhase = useContext(SheetContext);
  const Input = sheetPhase ? BottomSheetTextInput : NativeTextInput;

  // A sheet that is still opening does not move for the keyboard, so focus waits for it.
  const inputRef = useRef(null);
  const shouldFocus = autoFocus && sheetPhase !== 'opening';
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <Input
      ref={inputRef}
      placeholderTextColor={colors.muted}
      // iOS scrolls a multiline input clear of the keyboard only when it cannot scroll itself.
      scrollEnabled={props.multiline ? false : undefined}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[INPUT_STYLE, { color: colors.ink }, style]}
      {...props}
    />
  );
}
