import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/icon';
import { useWindowLayout } from '../hooks/use-layout';
import { HomeScreen } from '../screens/home/home-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { colors, spacing, typography } from '../theme';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const { isSideBySide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const placement: BottomTabNavigationOptions = isSideBySide
    ? { tabBarPosition: 'left', tabBarVariant: 'material', tabBarActiveBackgroundColor: colors.raised }
    : { tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs } };
  return (
    <Tab.Navigator
      screenOptions={{
        ...placement,
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tag,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createIconOptions('play-box-multiple', 'play-box-multiple-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions('cog', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}

function createIconOptions(activeIcon: IconName, inactiveIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} size={24} color={color} />
    ),
  };
}
