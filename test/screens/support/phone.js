import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import App from '../../../app/App.js';
import { DEFERRED_PARTS } from '../../../app/src/navigation/deferred/parts.js';
import { createClient, driveLocalServer } from '../../../dev/drivers/client.js';
import { CountingCommits, findTopmost } from './finding.js';
import { untilQuiet } from './quiet.cjs';

// Otherwise Babel would compile a screen while a test's clock runs, waiting for it.
for (const evaluate of Object.values(DEFERRED_PARTS)) evaluate();

const TOKEN_KEY = 'chaabi.token';

/** The real server. All screen tests share it, so they make their own data and leave its clock alone. */
export const server = driveLocalServer(process.env.EXPO_PUBLIC_API_URL);

export const staff = createClient(server.url, process.env.STAFF_TOKEN);

/** Starts the app with whatever the phone has stored, at a screen's path, a web link or, given null, no link. */
export function relaunch(screenPath = '') {
  const isWhole = screenPath === null || screenPath.startsWith('https:');
  const link = isWhole ? screenPath : `chaabi://${screenPath}`;
  Linking.getInitialURL.mockResolvedValue(link);
  return render(<App />, { wrapper: CountingCommits });
}

/** Starts the whole app on a clean phone, signed in as the client if it has a token. */
export async function launch(client, screenPath) {
  await AsyncStorage.clear();
  await (client.token
    ? SecureStore.setItemAsync(TOKEN_KEY, client.token)
    : SecureStore.deleteItemAsync(TOKEN_KEY));
  return relaunch(screenPath);
}

export const sees = async (words) => expect(await findTopmost('Text', words)).toBeTruthy();

export const control = (name, state) =>
  findTopmost('Role', /button|tab$|radio$|checkbox|link/, { name, ...state });

/** Waits for what the press asks of the server, but not for the answer to a question it raises. */
export async function press(name) {
  const handling = fireEvent.press(await control(name, { disabled: false }));
  await Promise.race([handling, untilQuiet()]);
}

export const fill = async (label, value) =>
  fireEvent.changeText(await findTopmost('LabelText', label), value);

/** Picks a `YYYY-MM-DD` day, which each platform's calendar reports as a time in the phone's zone. */
export async function pickDate(label, day) {
  await press(label);
  const isAndroid = Platform.OS === 'android';
  const calendar = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : (await screen.findByTestId('calendar')).props;
  act(() => void calendar.onValueChange({}, new Date(`${day}T00:30`)));
  if (!isAndroid) await press('Done');
}
