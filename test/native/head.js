import { fireEvent } from '@testing-library/react-native';
import { PASSWORD } from '../../dev/sample/people';
import { nativeModules } from './support/native-modules';
import { cannedAnswers, LOG } from './support/network';
import {
  goBack,
  gone,
  labelled,
  openTab,
  pickDay,
  see,
  select,
  signIn,
  t,
  tap,
  type,
} from './support/phone';

describe('a head', () => {
  test('disposes a letter, and its recipient reports back', async () => {
    await signIn('ops.head');
    await tap('Kesiapan tenda pos pengamanan');
    await tap(t('actions.dispose'));
    await tap(/Dimas Nugraha/, 'checkbox');
    await type(t('fields.own_words'), 'Periksa tendanya');
    await pickDay(() => tap(t('dates.pick')), `${new Date().getFullYear() + 1}-06-15`);
    await see(/^15 Juni/);
    await tap(t('dispose.send'));
    await see('Periksa tendanya');
    await goBack();
    await tap(new RegExp(t('given.title')));
    await see('Periksa tendanya');

    await signIn('ops.staff');
    await tap(t('filters.disposed_to_me'), 'radio');
    await tap('Kesiapan tenda pos pengamanan');
    await tap(t('actions.done'));
    await type(t('notes.done.label'), 'Tenda lengkap');
    await tap(t('notes.done.action'));
    await see('Tenda lengkap');
  });

  test('returns one letter and approves the next', async () => {
    await signIn('log.head');
    await tap(t('today.awaiting_approval'));
    await tap('Pengambilan seragam dinas lapangan');
    await tap(t('actions.return'));
    await type(t('notes.return.label'), 'Sebutkan ukurannya');
    await tap(t('notes.return.action'));
    await tap(t('letter.next'));
    await tap(t('actions.approve'));
    await tap(t('questions.approve.action'));
    await see(/^\d{4}\/LOG\//);
  });

  test('sees who opened a confidential letter, with screenshots blocked', async () => {
    const { preventScreenCapture, allowScreenCapture } = nativeModules.ExpoScreenCapture;
    cannedAnswers.set('GET /letters/:id/openings', () => ({
      items: [{ user_id: '1', full_name: 'Putri Ayu', times: 2, last_at: new Date() }],
    }));
    await signIn('log.head');
    await tap('Peminjaman kendaraan pengawalan');
    await tap(t('common.more'));
    await tap(t('actions.openings'), 'menuitem');
    await see('Putri Ayu');
    expect(preventScreenCapture).toHaveBeenCalled();
    expect(allowScreenCapture).not.toHaveBeenCalled();
    await tap(t('common.close'));
    await goBack();
    expect(allowScreenCapture).toHaveBeenCalled();
  });

  test('goes through Profile', async () => {
    cannedAnswers.set('GET /unit/log', () => LOG);
    await signIn('log.head');
    await openTab('Profile');
    await tap(t('acting.title'));
    await select('user_id', 'Agus Setiawan');
    await tap(t('acting.name'));
    await tap(t('acting.end', { name: 'Agus Setiawan' }));
    await tap(t('questions.endActing.action'));
    await gone('Agus Setiawan');
    await goBack();

    for (const [page, text] of [
      ['log.unitTitle', /Putri Ayu/],
      ['storage.title', t('storage.saved')],
      ['devices.title', 'Test phone'],
    ]) {
      await tap(t(page));
      await see(text);
      await goBack();
    }

    fireEvent(await labelled(t('profile.shared')), 'valueChange', true);
    await tap(t('profile.password'));
    await type(t('fields.current_password'), 'bukan sandi yang benar');
    await type(t('signIn.newPassword'), `${PASSWORD} laut`);
    await tap(t('common.save'));
    await see(t('faults.wrong_password'));
  });
});
