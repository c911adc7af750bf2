import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/controls/Icon.js';
import { TEXT_STYLES } from '../constants/theme.js';
import { useColors } from '../contexts/ColorsContext.js';
import { LibraryScreen } from '../screens/tabs/LibraryScreen.js';
import { RecentsScreen } from '../screens/tabs/RecentsScreen.js';
import { SearchScreen } from '../screens/tabs/SearchScreen.js';
import { SettingsScreen } from '../screens/tabs/SettingsScreen.js';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const TAB_SCREENS = [
  { name: 'Library', icon: 'grid', component: LibraryScreen },
  { name: 'Search', icon: 'search', component: SearchScreen },
  { name: 'Recents', icon: 'time', component: RecentsScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
];

function renderTabIcon(icon, isFocused) {
  return isFocused ? <Icon name={icon} /> : <Icon name={`${icon}-outline`} color="secondaryText" />;
}

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: TEXT_STYLES.badge,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
  };
  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      {TAB_SCREENS.map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ focused }) => renderTabIcon(icon, focused),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
