import chatIcon from '@iconify-icons/fluent/chat-24-filled';
import dumbbellIcon from '@iconify-icons/fluent/dumbbell-24-filled';
import graduationIcon from '@iconify-icons/fluent/hat-graduation-24-filled';
import homeIcon from '@iconify-icons/fluent/home-24-filled';
import personIcon from '@iconify-icons/fluent/person-24-filled';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/design-system';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { LearnScreen } from '@/screens/Learn/LearnScreen';
import { PracticeScreen } from '@/screens/Practice/PracticeScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { TutorScreen } from '@/screens/Tutor/TutorScreen';

import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Home', icon: homeIcon, component: HomeScreen },
  { name: 'Learn', icon: graduationIcon, component: LearnScreen },
  { name: 'Practice', icon: dumbbellIcon, component: PracticeScreen },
  { name: 'Tutor', icon: chatIcon, component: TutorScreen },
  { name: 'Profile', icon: personIcon, component: ProfileScreen },
] as const;

function NavigationTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const items = TABS.map(({ name, icon }, index) => ({
    label: t(`common.tabs.${name}`),
    icon,
    isActive: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar items={items} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <NavigationTabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
