import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { timeLeft } from '@quiz/core/quiz/timer';
import { useDesk } from '../context/DeskContext';
import { useShell } from '../context/ShellContext';
import { networkStore, watchNetwork } from '../services/network';
import { lookForVoices } from '../services/speech';
import { LIVE_DATA } from './useServerData';

/** Background work waits this long after launch, so that the first screen is drawn first. */
const LAUNCH_GRACE_MS = 300;
/** Long enough for Results to be drawn before any sending starts. */
const SYNC_AFTER_FINISH_MS = 400;

/** Keeps the desk current: at sign-in, on reconnection, and when the app returns to the foreground. */
function useCatchingUp(): void {
  const desk = useDesk();
  const { server } = useShell();
  const queries = useQueryClient();
  useEffect(() => {
    const catchUp = (): void => {
      void desk.catchUp();
      void queries.invalidateQueries({ queryKey: [LIVE_DATA] });
    };
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const stops = [() => foreground.remove(), networkStore.subscribe(({ online }) => online && catchUp())];
    const begin = (): void => {
      stops.push(watchNetwork(server ?? ''), lookForVoices());
      void desk.catchUp();
    };
    const launch = setTimeout(begin, LAUNCH_GRACE_MS);
    return () => {
      clearTimeout(launch);
      for (const stop of stops) stop();
    };
  }, [desk, server, queries]);
}

function useSendingOnFinish(): void {
  const { study, sync } = useDesk();
  useEffect(
    () =>
      study.store.subscribe((now, before) => {
        if (now.finished?.attempt !== before.finished?.attempt) setTimeout(() => void sync.run(), SYNC_AFTER_FINISH_MS);
      }),
    [study, sync],
  );
}

/** Runs a simulation's timer on every screen, waking as each shown second ends. */
function useTicking(): void {
  const { study } = useDesk();
  const timed = useStore(study.store, ({ timer }) => timer !== null);
  useEffect(() => {
    if (!timed) return;
    let wake: ReturnType<typeof setTimeout>;
    const sleep = (): void => {
      const { timer } = study.store.getState();
      if (!timer) return;
      wake = setTimeout(
        () => {
          study.tick();
          sleep();
        },
        timeLeft(timer) % 1000 || 1000,
      );
    };
    sleep();
    return () => clearTimeout(wake);
  }, [study, timed]);
}

export function useUpkeep(): void {
  useCatchingUp();
  useSendingOnFinish();
  useTicking();
}
