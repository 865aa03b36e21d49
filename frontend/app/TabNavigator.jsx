import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LibraryScreen } from '../screens/library/LibraryScreen.jsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.jsx';
import { TagsScreen } from '../screens/tags/TagsScreen.jsx';
import { useTheme } from '../theme/ThemeContext.js';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'Library', component: LibraryScreen, TabIcon: LayoutGrid },
  { name: 'Tags', component: TagsScreen, TabIcon: Tags },
  { name: 'Settings', component: SettingsScreen, TabIcon: Settings },
];

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: 'Inter-Medium',
      fontWeight: 'normal',
      fontSize: 11,
      lineHeight: 15,
    },
    // The bar has a fixed height, as the platforms' own tab bars do.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, component, TabIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: ({ color }) => <TabIcon color={color} size={22} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
