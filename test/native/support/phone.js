// Starts the app as a phone does, and works it as a user does.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, AppState, DeviceEventEmitter, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Person } from '../../../dev/person';
import { fillSample } from '../../../dev/sample/fill';
import { PASSWORD } from '../../../dev/sample/people';
import css from '../../../global.css';
import { i18n } from '../../../i18n';
import { keychain, nativeModules } from './native-modules';
import { clock, server } from './network';
import { faultsIn } from './tree';

export const { t } = i18n;
const complaints = [];
let Root;

// Some timers run for minutes, and would keep Jest from ending.
const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (...given) => {
  timers.push(startTimer(...given));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));

configure({ asyncUtilTimeout: 30_000 });

beforeAll(async () => {
  // Answers and timers arrive by themselves, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // NativeWind says with console.log that a changed class has remounted a component.
  for (const level of ['error', 'warn', 'log'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  await fillSample({ visitor: new Person(server.send), clock, appointAdmin: server.createAdmin });
  setupAllComponents();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  Root = register.mock.lastCall[1]();
});

beforeEach(() => {
  registerCSS(css, { inlineRem: 16 });
  jest.clearAllMocks();
  server.failNext('network', 0);
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));

export async function restart() {
  await cleanupAsync();
  render(<Root />);
}

export async function install() {
  await cleanupAsync();
  keychain.clear();
  await AsyncStorage.clear();
  await restart();
}

/** The last match is the one on top. Whatever is found, the tree around it is checked. */
async function topmost(matches) {
  const element = (await matches).at(-1);
  expect(faultsIn(screen.toJSON())).toEqual([]);
  return element;
}

export const see = (text) => topmost(screen.findAllByText(text));
export const labelled = (label) => topmost(screen.findAllByLabelText(label));
export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
export const type = async (label, text) => fireEvent.changeText(await labelled(label), text);
export const tap = async (name, role = 'button') =>
  fireEvent.press(
    await topmost(screen.findAllByRole(role, { name, disabled: false, busy: false })),
  );
export const goBack = () => tap(t('common.back'));
export const openTab = (name) => tap(t(`tabs.${name}`), 'tab');
export const openField = (name) => tap(new RegExp(`^${t(`fields.${name}`)}:`));

/** A library's native view. */
export const nativeView = (name) => waitFor(() => screen.UNSAFE_getByType(name));

/** On a new phone. */
export async function signIn(username) {
  await install();
  await type(t('signIn.username'), username);
  await type(t('fields.password'), PASSWORD);
  await tap(t('signIn.title'));
}

/** Chooses a day in the phone's calendar. */
export async function pickDay(open, day) {
  const timestamp = new Date(`${day}T12:00`).getTime();
  if (Platform.OS === 'android') {
    nativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    return open();
  }
  await open();
  fireEvent(await nativeView('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await tap(t('common.choose'));
}

/** Chooses the option that holds `text` in the phone's picker. */
export async function select(name, text) {
  if (Platform.OS === 'ios') await openField(name);
  const { picker, place } = await waitFor(() => {
    const found = screen.getAllByLabelText(t(`fields.${name}`)).at(-1);
    const index = found.props.items.findIndex(({ label }) => label.includes(text));
    expect(index).not.toBe(-1);
    return { picker: found, place: index };
  });
  if (Platform.OS === 'android')
    return fireEvent(picker, 'select', { nativeEvent: { position: place } });
  const newValue = picker.props.items[place].value;
  fireEvent(picker, 'change', { nativeEvent: { newIndex: place, newValue } });
  await tap(t('common.choose'));
}

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export function returnAfter(minutes) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  now.mockRestore();
}
