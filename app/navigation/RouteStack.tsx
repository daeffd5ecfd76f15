import { DefaultTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { colors } from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';
import type { RouteEntry, RouteParams } from './types';

const Stack = createNativeStackNavigator<RouteParams>();
// From iOS 26 a swipe anywhere goes back, which would take the swipes of the runner and the slides.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const THEME: Theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.sheet } };

interface Props {
  /** The first is where the stack starts, and lies under any page opened by its address. */
  routes: readonly RouteEntry[];
  tabNames?: readonly string[];
}

/** Pages get addresses on the web, so that the browser's Back and Reload work. */
export function RouteStack({ routes, tabNames = [] }: Props): ReactNode {
  const t = useTranslation();
  const linking = useMemo((): LinkingOptions<RouteParams> => {
    const tabs = { screens: Object.fromEntries(tabNames.map((name) => [name, `app/${name.toLowerCase()}`])) };
    const screens = Object.fromEntries(routes.map(({ name, path }) => [name, name === 'Home' ? tabs : `app/${path}`]));
    return { enabled: Platform.OS === 'web', prefixes: [], config: { initialRouteName: routes[0]?.name, screens } };
  }, [routes, tabNames]);
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ formatter: () => t('app.name') }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {routes.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
