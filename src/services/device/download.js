// Of the library's download calls, only this one gives the status and body of a refusal.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { scratchFile } from './plainCopies';

const aborted = () => new DOMException('The download was stopped.', 'AbortError');

/** Resolves for any HTTP answer. Rejects when the transfer breaks or is aborted. */
export async function download({ url, headers, onProgress, signal }) {
  if (signal?.aborted) throw aborted();
  const { file, release } = scratchFile();
  const task = createDownloadResumable(
    url,
    file.uri,
    // A background session of iOS would wait for the connection instead of failing.
    { headers, sessionType: FileSystemSessionType.FOREGROUND },
    (progress) => onProgress?.(progress.totalBytesWritten, progress.totalBytesExpectedToWrite),
  );
  let stop;
  const stopped = new Promise((_resolve, reject) => {
    stop = () => {
      reject(aborted());
      task.cancelAsync();
    };
  });
  signal?.addEventListener('abort', stop);
  try {
    const { status } = await Promise.race([task.downloadAsync(), stopped]);
    return { status, bytes: await file.bytes() };
  } finally {
    signal?.removeEventListener('abort', stop);
    release();
  }
}
