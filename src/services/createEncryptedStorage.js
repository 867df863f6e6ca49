const KEY_PREFIX = 'encrypted:';
const ENCRYPTION_KEY_NAME = 'encryptionKey';

/**
 * Stores the signed-in account's JSON values, encrypted with a key in the secure store. Operations
 * run in call order, so clear() also erases a write that started before it.
 */
export function createEncryptedStorage({ storage, secureStore, crypto }) {
  let lastOperation = Promise.resolve();
  let encryptionKey = null;

  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    // The caller receives the rejection; later operations still run.
    lastOperation = result.catch(() => {});
    return result;
  }

  async function getEncryptionKey() {
    encryptionKey ??= await secureStore.getItem(ENCRYPTION_KEY_NAME);
    if (!encryptionKey) {
      const newKey = await crypto.generateKey();
      await secureStore.setItem(ENCRYPTION_KEY_NAME, newKey);
      encryptionKey = newKey;
    }
    return encryptionKey;
  }

  async function listStorageKeys(keyPrefix) {
    const storageKeys = await storage.getAllKeys();
    return storageKeys.filter((storageKey) => storageKey.startsWith(KEY_PREFIX + keyPrefix));
  }

  async function readValue(storageKey) {
    const ciphertext = await storage.getItem(storageKey);
    if (ciphertext === null) {
      return null;
    }
    const key = await getEncryptionKey();
    try {
      return JSON.parse(await crypto.decryptText(ciphertext, key));
    } catch {
      // The value was written under a key that no longer exists.
      await storage.removeItem(storageKey);
      return null;
    }
  }

  async function readValues(keyPrefix) {
    await getEncryptionKey();
    const values = await Promise.all((await listStorageKeys(keyPrefix)).map(readValue));
    return values.filter((value) => value !== null);
  }

  async function writeValue(storageKey, value) {
    const ciphertext = await crypto.encryptText(JSON.stringify(value), await getEncryptionKey());
    await storage.setItem(storageKey, ciphertext);
  }

  async function eraseKeyAndValues() {
    encryptionKey = null;
    await secureStore.removeItem(ENCRYPTION_KEY_NAME);
    await Promise.all(
      (await listStorageKeys('')).map((storageKey) => storage.removeItem(storageKey)),
    );
  }

  return {
    getItem: (key) => enqueueOperation(() => readValue(KEY_PREFIX + key)),
    listItems: (keyPrefix) => enqueueOperation(() => readValues(keyPrefix)),
    setItem: (key, value) => enqueueOperation(() => writeValue(KEY_PREFIX + key, value)),
    removeItem: (key) => enqueueOperation(() => storage.removeItem(KEY_PREFIX + key)),
    clear: () => enqueueOperation(eraseKeyAndValues),
  };
}
