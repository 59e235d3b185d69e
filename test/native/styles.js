import { screen } from '@testing-library/react-native';
import { Appearance, StyleSheet } from 'react-native';
import colors from '../../src/constants/colors.json';
import { labelled, openTab, see, signIn, t, tap } from './support/phone';

describe('class names', () => {
  test.each(['light', 'dark'])('take the %s colours, on a page and in a sheet', async (scheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const { strong, card } = colors[scheme];
    await signIn('ops.staff');
    await openTab('Profile');
    await tap(t(`appearance.${scheme}`), 'radio');
    expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
    expect(await see('Dimas Nugraha')).toHaveStyle({ color: strong });

    await tap(t('profile.password'));
    expect(await labelled(t('profile.password'))).toHaveStyle({ backgroundColor: card });
    expect(await labelled(t('fields.current_password'))).toHaveStyle({ color: strong });
    expect(await labelled(t('common.close'))).toHaveStyle({ width: 44, height: 44 });
  });

  test('reach the content of a list', async () => {
    await signIn('ops.staff');
    await see(t('today.open_tasks'));
    const [list] = screen.UNSAFE_getAllByType('RCTScrollView');
    expect(StyleSheet.flatten(list.props.contentContainerStyle)).toMatchObject({ width: '100%' });
  });
});
