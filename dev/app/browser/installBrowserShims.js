import './phoneBehavior.css';

import InterBold from '@tuckreel/frontend/assets/fonts/Inter-Bold.ttf';
import InterMedium from '@tuckreel/frontend/assets/fonts/Inter-Medium.ttf';
import InterRegular from '@tuckreel/frontend/assets/fonts/Inter-Regular.ttf';
import InterSemiBold from '@tuckreel/frontend/assets/fonts/Inter-SemiBold.ttf';
import { FontDisplay, loadAsync } from 'expo-font';
import { AccessibilityInfo, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

const FONT_FILES = {
  'Inter-Regular': InterRegular,
  'Inter-Medium': InterMedium,
  'Inter-SemiBold': InterSemiBold,
  'Inter-Bold': InterBold,
};

/** Supplies what a phone build has and a browser lacks. */
export function installBrowserShims() {
  // A phone build embeds the fonts through the expo-font config plugin.
  for (const [family, uri] of Object.entries(FONT_FILES)) {
    loadAsync(family, { uri, display: FontDisplay.SWAP });
  }
  // BottomSheetTextInput expects these two methods, which react-native-web lacks.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  HTMLInputElement.prototype.getScrollableNode = function getScrollableNode() {
    return this;
  };
  // In a browser, the alert and status roles announce themselves.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  // Hides inactive tabs, as on a phone.
  enableScreens();
}
