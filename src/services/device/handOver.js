import { MINUTE } from '@warkat/rules';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { lend } from './plainCopies';

// On Android both calls return before the printer or the other app has read the file.
const TIME_TO_READ_MS = 15 * MINUTE;

async function handOver(file, receive) {
  const { uri, release } = lend(file);
  try {
    await receive(uri);
  } finally {
    setTimeout(release, TIME_TO_READ_MS);
  }
}

export async function print(file) {
  try {
    await handOver(file, (uri) => printAsync({ uri }));
  } catch (error) {
    // This is how iOS says that the user closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export const share = (file) => handOver(file, (uri) => shareAsync(uri, { mimeType: file.mime }));
