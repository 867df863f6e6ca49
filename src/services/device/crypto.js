import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM. Keys and ciphertexts are base64 text. */
export const crypto = {
  generateId: randomUUID,

  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encryptText(text, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
    return sealedData.combined('base64');
  },

  async decryptText(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // The Android implementation of fromCombined accepts bytes only.
    const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
    return new TextDecoder().decode(await aesDecryptAsync(AESSealedData.fromCombined(bytes), key));
  },
};
