import { View } from 'react-native';

import { Section } from '../../components/Section.jsx';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { setThemeId, useThemeStore } from '../../store/themeStore.js';
import { isThemeLocked, SYSTEM_THEME_ID, THEMES } from '../../theme/themes.js';
import { ThemeOption } from './ThemeOption.jsx';

const THEME_IDS = [SYSTEM_THEME_ID, ...Object.keys(THEMES)];

export function ThemePicker() {
  const chosenThemeId = useThemeStore((state) => state.themeId);
  const { isPremium, openPaywall } = usePremiumGate();
  return (
    <Section title="Theme" tone="accent">
      <View role="radiogroup" aria-label="Theme" className="-mx-1 flex-row gap-0.5">
        {THEME_IDS.map((themeId) => {
          const isLocked = isThemeLocked(themeId, isPremium);
          return (
            <ThemeOption
              key={themeId}
              themeId={themeId}
              isChosen={themeId === chosenThemeId}
              isLocked={isLocked}
              onPress={isLocked ? openPaywall : () => setThemeId(themeId)}
            />
          );
        })}
      </View>
    </Section>
  );
}
