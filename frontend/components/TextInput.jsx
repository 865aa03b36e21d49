import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { useTheme } from '../theme/ThemeContext.js';
import { IsInSheetContext } from './overlays/IsInSheetContext.js';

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
export function TextInput({ style, ...props }) {
  const { colors, isDark } = useTheme();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[INPUT_STYLE, { color: colors.ink }, style]}
      {...props}
    />
  );
}
