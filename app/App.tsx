import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ShellContext } from './context/ShellContext';
import { TranslationProvider } from './context/TranslationContext';
import { useFontsReady } from './hooks/useFontsReady';
import { StageSwitch } from './navigation/StageSwitch';
import { keepAppOnDevice } from './services/installation';
import type { Shell } from './services/Shell';

void SplashScreen.preventAutoHideAsync();

export function App({ shell }: { shell: Shell }): ReactNode {
  const fontsReady = useFontsReady();
  const ready = useStore(shell.store, ({ name }) => name !== 'loading') && fontsReady;

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    keepAppOnDevice();
  }, [ready]);

  return (
    <ShellContext value={shell}>
      <TranslationProvider>
        <SafeAreaProvider>
          <StatusBar style="light" />
          {ready ? <StageSwitch /> : null}
        </SafeAreaProvider>
      </TranslationProvider>
    </ShellContext>
  );
}
