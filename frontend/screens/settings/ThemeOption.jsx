import clsx from 'clsx';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { AccentGradient } from '../../components/AccentGradient.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { ThemeContext } from '../../theme/ThemeContext.js';
import { SYSTEM_THEME_ID, THEMES } from '../../theme/themes.js';

export function ThemeOption({ themeId, isChosen, isLocked, onPress }) {
  const isSystem = themeId === SYSTEM_THEME_ID;
  const theme = isSystem ? THEMES.light : THEMES[themeId];
  const name = isSystem ? 'System' : theme.name;

  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? `${name}, locked` : name}
      aria-checked={isChosen}
      onPress={onPress}
      className="flex-1 gap-1"
    >
      <View
        className={clsx(
          'rounded-2xl border-2 p-0.5',
          isChosen ? 'border-accent' : 'border-transparent',
        )}
      >
        <View
          className="h-[76px] items-center justify-center overflow-hidden rounded-xl border border-line"
          style={{ backgroundColor: theme.colors.canvas }}
        >
          {isSystem && (
            <View
              className="absolute bottom-0 right-0 top-0 w-1/2"
              style={{ backgroundColor: THEMES.dark.colors.canvas }}
            />
          )}
          <ThemeContext value={theme}>
            <AccentGradient className="h-7 w-7 items-center justify-center rounded-full">
              {isLocked && <Icon icon={Lock} tone="on-accent" size={15} />}
            </AccentGradient>
          </ThemeContext>
        </View>
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.15} className="text-center">
        {name}
      </Text>
    </Touchable>
  );
}
