// The device against the ways in which the libraries' native halves differ or fail.
import { render, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { device } from '../../src/services/device';
import { JPEG, nativeModules, offerFile } from './support/native-modules';

const { ExpoDocumentPicker, ExpoScreenCapture, RNCDatePicker } = nativeModules;

const filesIn = (folder) =>
  folder.list().flatMap((item) => (item instanceof Directory ? filesIn(item) : item.uri));

describe('the device', () => {
  test("leaves no copy of a picked file, read or not, and on Android spares the user's own", async () => {
    await device.clearLent();
    const before = filesIn(Paths.cache);
    const pick = async () => (await device.pickFiles({ types: ['*/*'] }))[0];
    const expectLeft = (offered) =>
      expect(filesIn(Paths.cache)).toEqual(
        Platform.OS === 'android' ? [...before, ...offered] : before,
      );

    const read = offerFile('surat.jpg', JPEG);
    expect([...(await (await pick()).read())]).toEqual([...JPEG]);
    expectLeft([read.uri]);

    const unread = offerFile('besar.jpg', JPEG);
    expect(await pick()).toMatchObject({ name: 'besar.jpg', size: JPEG.length });
    await device.clearLent();
    expectLeft([read.uri, unread.uri]);
    expect(ExpoDocumentPicker.getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  });

  test('blocks screenshots on coming to the front, if it had no window before', async () => {
    ExpoScreenCapture.preventScreenCapture.mockRejectedValueOnce(new Error('No key window'));
    const release = device.blockCapture();
    await new Promise((resolve) => setTimeout(resolve));
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(ExpoScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);
    release();
  });

  if (Platform.OS === 'android') {
    test('closes a calendar that fails to open, so that its field can try again', async () => {
      const onClose = jest.fn();
      RNCDatePicker.open.mockRejectedValueOnce(new Error('No activity'));
      render(<device.DatePicker labels={{}} onClose={onClose} />);
      await waitFor(() => expect(onClose).toHaveBeenCalled());
    });
  }
});
