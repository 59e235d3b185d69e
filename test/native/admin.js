import { Linking } from 'react-native';
import { offerFile } from './support/native-modules';
import { cannedAnswers, LOG } from './support/network';
import { goBack, gone, openTab, see, select, signIn, t, tap, type } from './support/phone';

describe('an admin', () => {
  beforeEach(() => signIn('admin'));

  test('adds a unit and raises its numbers', async () => {
    const raise = jest.fn(() => ({}));
    cannedAnswers.set('PATCH /admin/units/:id/counters', raise);
    cannedAnswers.set('GET /admin/units/:id/counters', () => ({
      year: 2024,
      next_letter_number: 1,
      next_agenda_number: 1,
    }));
    await tap(t('units.title'));
    await tap(t('units.add'));
    await type(t('fields.name'), 'Bagian Angkutan');
    await type(t('fields.code'), 'ANG');
    await select('parent_id', 'Biro Logistik');
    await tap(t('common.save'));
    await tap(`ANG · ${t('units.under', { name: 'Biro Logistik' })}`);
    await tap(t('counters.title'));
    await type(t('fields.next_letter_number'), '120');
    await tap(t('common.save'));
    await tap(t('questions.raise.action'));
    await gone(t('fields.next_letter_number'));
    expect(Number(raise.mock.lastCall[0].body.next_letter_number)).toBe(120);
  });

  test('invites a user through the mail app', async () => {
    Linking.openURL.mockResolvedValueOnce(true);
    await tap(t('users.title'));
    await tap(t('users.add'));
    await type(t('fields.full_name'), 'Eko Santoso');
    await type(t('fields.username'), '00456');
    await type(t('fields.email'), 'eko@polda.example');
    await tap(t('role.clerk'), 'radio');
    await select('unit_id', 'Biro SDM');
    await tap(t('users.invite'));
    await tap(t('invitation.write'));
    expect(Linking.openURL.mock.lastCall[0]).toMatch(/^mailto:eko@polda\.example\?/);
  });

  test('adds a category and imports more', async () => {
    await tap(t('categories.title'));
    await tap(t('categories.add'));
    await type(t('fields.code'), 'HUK.1');
    await type(t('fields.name'), 'Bantuan hukum');
    await type(t('fields.retention_years'), '5');
    await tap(t('common.save'));
    await see('HUK.1 · Bantuan hukum');

    cannedAnswers.set('POST /imports/categories', ({ url }) => ({
      rows: 2,
      ready: 1,
      already: 0,
      added: Number(url.includes('commit')),
      problem_count: 1,
      problems: [{ row: 3, fields: { name: 'required' } }],
      columns: [{ header: 'Kode', field: 'code', sample: '' }],
      needs: [],
    }));
    offerFile('kode.csv', 'Kode');
    await tap(t('import.open'));
    await tap(t('import.choose'));
    await tap(t('import.take', { n: 1 }));
    await tap(t('questions.import.action'));
    await see(t('import.partly', { n: 1, bad: 1 }));
  });

  test('is asked before leaving the letterhead, reads the log, and finds no letters', async () => {
    cannedAnswers.set('GET /admin/log', () => LOG);
    cannedAnswers.set('GET /admin/organization', () => ({
      letterhead: [],
      city: null,
      paper_size: 'A4',
      number_format: '{seq}/{unit}/{year}',
    }));
    await tap(t('organization.title'));
    await type(t('fields.letterhead'), 'POLDA CONTOH');
    await goBack();
    await tap(t('questions.discardTyping.action'));
    await tap(t('log.title'));
    await see(/Putri Ayu/);
    await goBack();
    await openTab('Inbox');
    await see(t('admin.noLetters'));
  });
});
