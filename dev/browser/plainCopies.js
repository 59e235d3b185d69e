import { safeFileName } from '../../src/services/device/safeFileName';

const releases = new Set();

export function lend({ bytes, name, mime }) {
  const part = new File([bytes], safeFileName(name, mime), { type: mime });
  const uri = URL.createObjectURL(part);
  const release = () => {
    releases.delete(release);
    URL.revokeObjectURL(uri);
  };
  releases.add(release);
  return { uri, part, release };
}

export const clearLent = async () => releases.forEach((release) => release());

export async function readAndDiscard(uri) {
  const content = await (await fetch(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  return new Uint8Array(content);
}

export async function saveAsDownload(file) {
  const { uri, part } = lend(file);
  Object.assign(document.createElement('a'), { href: uri, download: part.name }).click();
}
