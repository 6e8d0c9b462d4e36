import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalendarScreen, HistoryScreen, UpcomingScreen } from '../features/schedule';
import { typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS appends "tab, 1 of 3" in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: typography.badge,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Upcoming"
        component={UpcomingScreen}
        options={createTabOptions(t('common.tabs.upcoming'), CalendarClock)}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions(t('common.tabs.calendar'), CalendarDays)}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('common.tabs.history'), History)}
      />
    </Tab.Navigator>
  );
}
