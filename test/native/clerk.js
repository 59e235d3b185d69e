import { fireEvent, waitFor } from '@testing-library/react-native';
import { cached, JPEG, nativeModules, offerFile } from './support/native-modules';
import { cannedAnswers, uploads } from './support/network';
import {
  goBack,
  labelled,
  nativeView,
  openField,
  openTab,
  pickDay,
  see,
  select,
  signIn,
  t,
  tap,
  type,
} from './support/phone';

const { ExponentImagePicker, ExpoPrint, ExpoSharing } = nativeModules;

describe('a clerk', () => {
  beforeEach(() => signIn('ops.clerk'));

  test('registers a letter, scans it, and prints the scan', async () => {
    await tap(t('register.title'));
    await type(t('fields.sender_external'), 'Dinas Kesehatan');
    await type(t('fields.number'), '440/12/DINKES');
    await type(t('fields.subject'), 'Donor darah');
    await pickDay(() => openField('letter_date'), '2024-02-29');
    await see('29 Februari 2024');

    await tap(t('scan.title'));
    ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await tap(t('scan.shoot'));
    await see(t('errors.camera_denied'));
    ExponentImagePicker.launchCameraAsync.mockResolvedValueOnce({
      assets: [{ uri: cached(JPEG) }],
    });
    await tap(t('scan.shoot'));
    await tap(`${t('scan.rotate')}: ${t('scan.page', { n: 1 })}`);
    await tap(t('scan.gallery'));
    await tap(t('scan.finish', { n: 1 }));
    await tap(t('common.save'));

    await labelled(new RegExp(t('files.keep', { name: '.+pdf' })));
    expect(uploads.at(-1).at(-1)).toMatchObject({
      fieldName: 'file',
      uri: expect.stringMatching(/^file:/),
      name: expect.stringMatching(/\.pdf$/),
      type: 'application/pdf',
    });

    await tap(new RegExp(`^${t('scan.fileName', { day: '.+' })}`));
    const status = { state: 'ready', page: 1, pageCount: 1, zoom: 1 };
    fireEvent(await nativeView('RNCWebView'), 'message', {
      nativeEvent: { data: JSON.stringify({ type: 'status', status }) },
    });
    await see(t('viewer.page', { n: 1, total: 1 }));
    await tap(t('viewer.print'));
    await waitFor(() =>
      expect(ExpoPrint.print).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.pdf$/) }),
    );
  });

  test('writes a letter, looks at its picture, and submits it', async () => {
    await openTab('Outbox');
    await tap(t('compose.title'));
    await openField('recipient_unit_ids');
    await type(t('units.search'), 'logistik');
    await tap('Biro Logistik', 'checkbox');
    await tap(t('units.chosen', { n: 1 }));
    await type(t('fields.subject'), 'Peminjaman tenda');
    await type(t('fields.body'), 'Mohon dua tenda.');
    await tap(t('priority.urgent'), 'radio');

    await tap(t('files.choose'));
    offerFile('denah.jpg', JPEG);
    await tap(t('files.choose'));
    await tap('denah.jpg');
    await tap(t('viewer.zoomIn'));
    await see('150%');
    expect((await labelled('denah.jpg')).props.allowDownscaling).not.toBe(false);
    await goBack();
    await tap(t('actions.submit'));
    await see(t('actions.take_back'));
  });

  test('archives a letter and finds it again', async () => {
    await type(t('inbox.search'), 'narasumber');
    await tap('Permohonan narasumber kuliah umum');
    await tap(t('actions.archive'));
    await tap(/Undangan dan rapat/, 'radio');
    await type(t('fields.note'), 'Selesai');
    await tap(t('actions.archive'));
    await see(t('outcomes.archive'));
    await goBack();

    await openTab('Archive');
    await tap(t('common.filter'));
    await select('direction', t('direction.incoming_external'));
    await openField('category_id');
    await tap(/Undangan dan rapat/, 'radio');
    await tap(t('archive.apply'));
    await labelled(t('common.remove', { name: t('direction.incoming_external') }));
    await see('Permohonan narasumber kuliah umum');
  });

  test('exports the agenda book and looks at what came back', async () => {
    cannedAnswers.set('GET /agenda.xlsx', () => new TextEncoder().encode('PK'));
    await tap(t('agenda.title'));
    await tap(t('dates.thisYear'), 'radio');
    await tap(t('agenda.xlsx'));
    await waitFor(() => expect(ExpoSharing.shareAsync.mock.lastCall[0]).toMatch(/\.xlsx$/));
    await tap(t('common.close'));

    await tap(t('today.returned_to_me'));
    await tap('Daftar personel pengamanan');
    await see(t('letter.returnNote'));
  });
});
