import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { AccentGradient } from '../../components/AccentGradient.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { useTheme } from '../../theme/ThemeContext.js';
import { FLOATING_SHADOW_STYLE } from '../../theme/themes.js';
import { AddLinkSheet } from '../add-link/AddLinkSheet.jsx';

export function AddButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { glowStyle = FLOATING_SHADOW_STYLE } = useTheme();
  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className="absolute bottom-4 right-4 rounded-full"
        style={glowStyle}
      >
        <AccentGradient className="min-h-14 flex-row items-center gap-2 rounded-full pl-5 pr-6">
          <Icon icon={Plus} tone="on-accent" />
          <Text variant="strong" tone="on-accent">
            Add
          </Text>
        </AccentGradient>
      </Touchable>
      <AddLinkSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
