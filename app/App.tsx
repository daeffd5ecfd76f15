import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BUILT_IN_SERVER } from './config/server';
import { ShellContext } from './context/ShellContext';
import { TranslationProvider } from './context/TranslationContext';
import { useFontsReady } from './hooks/useFontsReady';
import { StageSwitch } from './navigation/StageSwitch';
import { device } from './services/device/device';
import { keepAppOnDevice } from './services/installation';
import { Shell } from './services/Shell';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactNode {
  const [shell] = useState(() => new Shell(device, BUILT_IN_SERVER));
  const fontsReady = useFontsReady();
  const ready = useStore(shell.store, ({ name }) => name !== 'loading') && fontsReady;

  useEffect(() => {
    void shell.launch();
    return () => shell.stop();
  }, [shell]);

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
