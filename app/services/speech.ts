import * as Speech from 'expo-speech';
import { createStore } from 'zustand/vanilla';
import type { Passage } from '@quiz/core/bank/wording';

/** Voices can arrive seconds late and a request for them may never return, so none is waited for. */
const ASK_AFTER_MS = [0, 500, 1500, 3000, 6000, 12_000, 30_000];

/** Where a language has voices of several regions. For Chinese, another region's may be another language. */
const USUAL_ACCENTS = ['it-IT', 'fr-FR', 'de-DE', 'en-GB', 'es-ES', 'zh-CN'];

interface SpeechState {
  /** By primary language subtag. */
  voices: ReadonlyMap<string, Speech.Voice>;
  speaking: Passage | null;
}

export const speechStore = createStore<SpeechState>(() => ({ voices: new Map(), speaking: null }));
let requests: ReturnType<typeof setTimeout>[] = [];

/** A voice that runs on the device works offline, and sends the text nowhere. */
function isLocal(voice: Speech.Voice): boolean {
  return 'localService' in voice ? voice.localService === true : !voice.identifier.endsWith('-network');
}

function isUsualAccent({ language }: Speech.Voice): boolean {
  return USUAL_ACCENTS.includes(language.replace('_', '-'));
}

function keepVoices(all: readonly Speech.Voice[]): void {
  const voices = new Map<string, Speech.Voice>();
  for (const voice of all.filter(isLocal)) {
    const [language = ''] = voice.language.toLowerCase().split(/[-_]/);
    const best = voices.get(language);
    if (!best || (isUsualAccent(voice) && !isUsualAccent(best))) voices.set(language, voice);
  }
  if (voices.size === 0) return;
  requests.forEach(clearTimeout);
  speechStore.setState({ voices });
}

/** Returns the way to stop looking. */
export function lookForVoices(): () => void {
  const ask = (): void => void Speech.getAvailableVoicesAsync().then(keepVoices, () => undefined);
  requests.forEach(clearTimeout);
  requests = ASK_AFTER_MS.map((delay) => setTimeout(ask, delay));
  return () => requests.forEach(clearTimeout);
}

export function stopSpeaking(): void {
  if (!speechStore.getState().speaking) return;
  speechStore.setState({ speaking: null });
  void Speech.stop();
}

export function speak(passage: Passage): void {
  // Without a voice of its own, Android would read the text in the phone's language.
  const voice = speechStore.getState().voices.get(passage.language);
  if (!voice) return;
  stopSpeaking();
  const speaking = { ...passage };
  const ended = (): void => {
    if (speechStore.getState().speaking === speaking) speechStore.setState({ speaking: null });
  };
  speechStore.setState({ speaking });
  const events = { onDone: ended, onStopped: ended, onError: ended };
  // In the app's own audio session, an iPhone on silent would say nothing.
  const options = { language: voice.language, voice: voice.identifier, useApplicationAudioSession: false };
  Speech.speak(passage.text, { ...options, ...events });
}
