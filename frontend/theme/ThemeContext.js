import { createContext, useContext } from 'react';

import { THEMES } from './themes.js';

export const ThemeContext = createContext(THEMES.light);

/** Returns the active theme, for props that take a color instead of a class. */
export function useTheme() {
  return useContext(ThemeContext);
}
