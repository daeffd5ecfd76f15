import { createBottomTabNavigator, type BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import type { Role } from '@quiz/core/accounts/user';
import { lazily } from '../components/lazily';
import { useUser } from '../context/DeskContext';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { QuizScreen } from '../screens/quiz/QuizScreen';
import { teacherScreen } from './sheetRoutes';
import { TabCapsule } from './TabCapsule';
import type { TabParams } from './types';

/** Stats is built unseen once Home has settled, so that it opens at once. */
const PRELOAD_AFTER_MS = 1000;

const StatsScreen = lazily(async () => (await import('../screens/stats/StatsScreen')).StatsScreen);

function QuizTab(): ReactNode {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  useEffect(() => {
    const preloading = setTimeout(() => navigation.preload('Stats'), PRELOAD_AFTER_MS);
    return () => clearTimeout(preloading);
  }, [navigation]);
  return <QuizScreen />;
}

export const TABS: Record<Role, { name: keyof TabParams; screen: ComponentType }[]> = {
  student: [
    { name: 'Quiz', screen: QuizTab },
    { name: 'Stats', screen: StatsScreen },
    { name: 'School', screen: lazily(async () => (await import('../screens/school/SchoolScreen')).SchoolScreen) },
    { name: 'Profile', screen: ProfileScreen },
  ],
  teacher: [
    {
      name: 'Students',
      screen: teacherScreen('StudentsScreen'),
    },
    {
      name: 'Sheets',
      screen: teacherScreen('SchoolSheetsScreen'),
    },
    {
      name: 'School',
      screen: lazily(async () => (await import('../screens/teacher/TeacherSchoolScreen')).TeacherSchoolScreen),
    },
    { name: 'Profile', screen: ProfileScreen },
  ],
};

// Off by default on the web, where the tabs out of view would stay in reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs(): ReactNode {
  const { role } = useUser();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabCapsule {...bar} />}>
      {TABS[role].map(({ name, screen }) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}
