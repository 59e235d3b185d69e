import { fromByteArray, toByteArray } from 'base64-js';
import * as Crypto from 'expo-crypto';

const importKey = (key) => Crypto.AESEncryptionKey.import(key, 'base64');
const utf8 = (text) => new TextEncoder().encode(text);

async function seal(key, bytes) {
  const sealed = await Crypto.aesEncryptAsync(bytes, await importKey(key));
  return sealed.combined();
}

async function open(key, bytes) {
  // Android takes only bytes here, although the library's types also allow base64.
  const sealed = Crypto.AESSealedData.fromCombined(bytes);
  const plain = await Crypto.aesDecryptAsync(sealed, await importKey(key));
  // Android hands back its whole output buffer, which Java allows to be longer than the result.
  return plain.subarray(0, sealed.combinedSize - sealed.ivSize - sealed.tagSize);
}

async function digest(content) {
  const bytes = typeof content === 'string' ? utf8(content) : content;
  const hash = await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** AES-256-GCM and SHA-256. Opening with a wrong key, or changed bytes, rejects. */
export const cipher = {
  newKey: async () => (await Crypto.AESEncryptionKey.generate()).encoded('base64'),
  seal,
  open,
  sealText: async (key, text) => fromByteArray(await seal(key, utf8(text))),
  openText: async (key, base64) => new TextDecoder().decode(await open(key, toByteArray(base64))),
  digest,
};
