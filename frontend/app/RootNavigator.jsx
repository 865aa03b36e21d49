import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { PaywallScreen } from '../screens/paywall/PaywallScreen.jsx';
import { RestoreScreen } from '../screens/restore/RestoreScreen.jsx';
import { ShareReceiver } from '../screens/share-receiver/ShareReceiver.jsx';
import { VideoDetailScreen } from '../screens/video-detail/VideoDetailScreen.jsx';
import { useTheme } from '../theme/ThemeContext.js';
import { TabNavigator } from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

function buildNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.canvas,
      card: colors.canvas,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="VideoDetail" component={VideoDetailScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
      {isReady && <ShareReceiver />}
    </NavigationContainer>
  );
}
