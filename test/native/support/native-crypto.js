// The native half of expo-crypto. The one that the library ships for Jest computes nothing.
import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

const [IV, TAG] = [12, 16];
const joined = (...parts) => new Uint8Array(Buffer.concat(parts));

class EncryptionKey {
  static generate = async () => ({ encoded: async (form) => randomBytes(32).toString(form) });
  static import = async (text, form) => Buffer.from(text, form);
}

class SealedData {
  static fromCombined(bytes) {
    return { combined: async () => bytes, combinedSize: bytes.length, ivSize: IV, tagSize: TAG };
  }
}

export const ExpoCrypto = {
  randomUUID: () => randomUUID(),
  digest: (algorithm, output, bytes) => output.set(createHash(algorithm).update(bytes).digest()),
};

export const ExpoCryptoAES = {
  EncryptionKey,
  SealedData,
  async encryptAsync(bytes, key) {
    const iv = randomBytes(IV);
    const aes = createCipheriv('aes-256-gcm', key, iv);
    return SealedData.fromCombined(joined(iv, aes.update(bytes), aes.final(), aes.getAuthTag()));
  },
  async decryptAsync(sealed, key) {
    const bytes = await sealed.combined();
    const aes = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV));
    aes.setAuthTag(bytes.subarray(-TAG));
    return joined(aes.update(bytes.subarray(IV, -TAG)), aes.final());
  },
};
