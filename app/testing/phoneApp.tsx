import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { OpenQuiz } from '@quiz/core/quiz/openQuiz';
import { createSchool, type Credentials, type School } from '../../e2e/support/api';
import { BankFiles, CONFIGURED_BANK_DIR } from '../../e2e/support/bank';
import { TestServer } from '../../e2e/support/server';
import { App } from '../App';
import { storage } from './fakes/asyncStorage';
import { phone } from './fakes/phone';

/** Runs the real server for a test file, gives each test a new school, and points the app at it. */
export function withServer(bankDir = CONFIGURED_BANK_DIR) {
  const world = { bank: new BankFiles(bankDir) } as { server: TestServer; school: School; bank: BankFiles };
  beforeAll(async () => {
    world.server = await TestServer.start(bankDir);
  });
  beforeEach(async () => {
    world.school = await createSchool(world.server);
    phone.builtInServer = world.server.url;
  });
  afterAll(() => world.server.dispose());
  return world;
}

export function launchApp() {
  render(<App />);
}

/** Closes the app and opens it again, with whatever it stored. */
export function relaunchApp() {
  screen.unmount();
  launchApp();
}

/** Presses the last control of that name, which is the one in a dialog if one is open. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks from a `Select`: on iOS by its dialog, on Android by the picker itself. */
export async function choose(label: string, value: string | number) {
  if (Platform.OS === 'ios') await press(label);
  const picker = screen.UNSAFE_getAllByType(Picker).findLast(({ props }) => props.prompt === label)!;
  const positionOf = () => picker.props.children.findIndex((item: any) => item.props.value === value);
  await waitFor(() => expect(positionOf()).not.toBe(-1));
  await act(async () => picker.props.onValueChange(value, positionOf()));
  if (Platform.OS === 'ios') await press('Done');
}

export async function signIn({ username, password }: Credentials) {
  await type('Username', username);
  await type('Password', password);
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Profile' });
}

export function setOnline(online: boolean) {
  act(() => phone.setOnline(online));
}

export function storedQuiz(): OpenQuiz {
  return JSON.parse([...storage.rows].find(([key]) => key.includes('/open/'))![1]);
}
