function generateId() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Encodes without encrypting. As with AES-GCM, the text is unreadable and a wrong key throws. */
export function createFakeCrypto() {
  return {
    generateId,
    generateKey: async () => generateId(),
    encryptText: async (text, key) => btoa(encodeURIComponent(key + text)),
    async decryptText(ciphertext, key) {
      const keyAndText = decodeURIComponent(atob(ciphertext));
      if (!keyAndText.startsWith(key)) {
        throw new Error(`ciphertext was not encrypted with key ${key}`);
      }
      return keyAndText.slice(key.length);
    },
  };
}
