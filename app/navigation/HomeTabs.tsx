import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import type { Role } from '@quiz/core/accounts/user';
import { lazily } from '../components/lazily';
import { useUser } from '../context/DeskContext';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { QuizScreen } from '../screens/quiz/QuizScreen';
import { teacherScreen } from './sheetRoutes';
import { TabCapsule } from './TabCapsule';
import type { TabParams } from './types';

/** The charts' code is fetched once Home has settled, so that Stats opens at once. */
const PRELOAD_AFTER_MS = 1000;

const StatsScreen = lazily(async () => (await import('../screens/stats/StatsScreen')).StatsScreen);

export const TABS: Record<Role, { name: keyof TabParams; screen: ComponentType }[]> = {
  student: [
    { name: 'Quiz', screen: QuizScreen },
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

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs(): ReactNode {
  const { role } = useUser();
  useEffect(() => {
    if (role !== 'student') return;
    const preloading = setTimeout(() => StatsScreen.preload().catch(() => undefined), PRELOAD_AFTER_MS);
    return () => clearTimeout(preloading);
  }, [role]);
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabCapsule {...bar} />}>
      {TABS[role].map(({ name, screen }) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}
