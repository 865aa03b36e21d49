import { memo } from 'react';

import { useTheme } from '../theme/ThemeContext.js';

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** Draws a decorative Lucide `icon` in the theme color named by `tone`. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'ink', size = 22 }) {
  const { colors } = useTheme();
  return <Glyph color={colors[tone]} size={size} style={FIXED_SIZE_STYLE} aria-hidden />;
});
