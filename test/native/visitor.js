import { AccessibilityInfo } from 'react-native';
import { Person } from '../../dev/person';
import { PASSWORD } from '../../dev/sample/people';
import { server } from './support/network';
import { gone, install, see, signIn, t, tap, type } from './support/phone';

describe('a visitor', () => {
  test('hears why signing in failed, and changes the server', async () => {
    await signIn('nobody');
    await see(t('errors.wrong_credentials'));
    await tap(t('common.change'));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      t('errors.wrong_credentials'),
    );
    await type(t('fields.address'), 'other.invalid/surat');
    await tap(t('common.save'));
    await gone(t('signIn.serverTitle'));
    await see('other.invalid/surat');
  });

  test('activates an account that has no unit yet, and signs out', async () => {
    const admin = await new Person(server.send).signIn('admin', PASSWORD);
    const { activation_code } = await admin.post('/admin/users', {
      username: '00123',
      full_name: 'Putri Ayu',
      email: 'putri@polda.example',
      role: 'staff',
    });
    await install();
    await tap(t('signIn.haveCode'));
    await type(t('signIn.code'), activation_code);
    await type(t('signIn.username'), '00123');
    await type(t('signIn.newPassword'), PASSWORD);
    await tap(t('signIn.activate'));
    await see(t('errors.no_unit'));
    await tap(t('profile.signOut'));
    await see(t('signIn.haveCode'));
  });
});
