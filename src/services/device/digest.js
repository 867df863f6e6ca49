import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export const digest = {
  /** Resolves to the SHA-256 hash of text in lower-case hexadecimal. */
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
