// What the phone itself does to the app: Back, the keyboard, links, idle time and a restart.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { Person } from '../../dev/person';
import { PASSWORD } from '../../dev/sample/people';
import { LetterScreen } from '../../src/screens/Letter/LetterScreen';
import { nativeModules } from './support/native-modules';
import { server } from './support/network';
import {
  gone,
  labelled,
  nativeView,
  openTab,
  pressAndroidBack,
  restart,
  returnAfter,
  see,
  signIn,
  t,
  tap,
  type,
} from './support/phone';

const LETTER = 'Koordinasi pengamanan gudang logistik';

describe('the phone', () => {
  if (Platform.OS === 'android') {
    test('Back closes a menu, a sheet or a screen, one at a time, and leaves a locked app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
      await signIn('ops.head');
      await tap(LETTER);
      for (const [button, text] of [
        ['common.more', 'actions.correct'],
        ['actions.dispose', 'dispose.send'],
      ]) {
        await tap(t(button));
        await see(t(text));
        pressAndroidBack();
        await gone(t(text));
        await see(t('letter.timeline'));
      }

      returnAfter(20);
      await see(t('lock.title'));
      pressAndroidBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
      await tap(t('lock.withPhone'));
      expect(nativeModules.ExpoLocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
        promptMessage: t('lock.prompt'),
        cancelLabel: t('common.cancel'),
      });
      await see(t('letter.timeline'));
      pressAndroidBack();
      await labelled(t('inbox.search'));
    });
  }

  test('a sheet hides its page from a screen reader, and the lock hides both', async () => {
    await signIn('ops.head');
    await tap(LETTER);
    await tap(t('actions.dispose'));
    await type(t('fields.own_words'), 'Setengah jadi');
    await gone(LETTER);

    returnAfter(20);
    await see(t('lock.title'));
    await gone(t('dispose.send'));
    await type(t('fields.password'), PASSWORD);
    await tap(t('lock.unlock'));
    expect(await labelled(t('fields.own_words'))).toBeVisible();
    expect(await labelled(t('fields.own_words'))).toHaveDisplayValue('Setengah jadi');
    await tap(t('common.close'));
    await see(t('questions.discardTyping.title'));
  });

  test('a sheet stands on the keyboard, and scrolls to the field in use', async () => {
    await signIn('ops.staff');
    await openTab('Profile');
    await useKeyboardState.withImplementation(
      (read) => read({ isVisible: true, height: 300 }),
      async () => {
        await tap(t('profile.password'));
        expect(await screen.findByTestId('modal-wrapper')).toHaveStyle({ marginBottom: 300 });
      },
    );

    function focusField(height) {
      KeyboardController.isVisible.mockReturnValueOnce(true);
      jest
        .spyOn(TextInput.State, 'currentlyFocusedInput')
        .mockReturnValueOnce({ measureLayout: (_within, tell) => tell(0, 400, 280, height) });
    }
    focusField(48);
    const scroller = screen.UNSAFE_getAllByType('RCTScrollView').at(-1);
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 200 } } });
    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect([y <= 400, y + 200 >= 448]).toEqual([true, true]);

    focusField(120);
    fireEvent(scroller, 'contentSizeChange', 320, 600);
    expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBe(y + 72);
  });

  test("a link opens its letter after sign-in, but never under another letter's sheet", async () => {
    const head = await new Person(server.send).signIn('ops.head', PASSWORD);
    const [{ id }] = await head.list('inbox', { q: LETTER });
    const [other] = await head.list('outbox');
    Linking.getInitialURL.mockResolvedValueOnce(`warkat://letters/${id}`);
    await signIn('ops.head');
    await see(`${LETTER}.pdf`);

    await tap(t('actions.dispose'));
    await see(t('dispose.send'));
    const screens = () => screen.UNSAFE_getAllByType(LetterScreen).length;
    const url = `warkat://letters/${other.id}`;
    act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
    expect(screens()).toBe(1);
    await tap(t('common.close'));
    await see(other.subject);
    expect(screens()).toBe(2);
  });

  test('after a restart with no server, a letter and its downloaded file still open', async () => {
    await signIn('ops.clerk');
    await tap(LETTER);
    await tap(t('files.keep', { name: `${LETTER}.pdf` }));
    await see(t('files.kept'));

    server.failNext('network', Infinity);
    await restart();
    await see(t('offline.banner'));
    await tap(LETTER);
    await tap(`${LETTER}.pdf`);
    fireEvent(await nativeView('RNCWebView'), 'message', {
      nativeEvent: {
        data: JSON.stringify({ type: 'status', status: { state: 'needs_password' } }),
      },
    });
    await type(t('viewer.password'), 'rahasia');
    await tap(t('viewer.open'));
  });
});
