import { networkListeners, phone, setOnline } from "../phone";

export const kvStore = {
  Storage: {
    getItem: async (key: string) => phone.disk.get(key) ?? null,
    setItem: async (key: string, value: string) => void phone.disk.set(key, value),
    removeItem: async (key: string) => void phone.disk.delete(key),
    getAllKeys: async () => [...phone.disk.keys()],
  },
};

function keychainKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
  return key;
}

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(keychainKey(key)) ?? null,
  setItemAsync: async (key: string, value: string) =>
    void phone.keychain.set(keychainKey(key), value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(keychainKey(key)),
};

export const netInfo = {
  configure() {},
  refresh: async () => setOnline(phone.online),
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    networkListeners.add(listener);
    listener({ isConnected: phone.online });
    return () => networkListeners.delete(listener);
  },
};

export const burnt = { toast: ({ title }: { title: string }) => phone.toasts.push(title) };

export const toastAndroid = { default: { show: (text: string) => phone.toasts.push(text) } };

export const expoCrypto = {
  getRandomBytes: (count: number) => crypto.getRandomValues(new Uint8Array(count)),
  randomUUID: () => crypto.randomUUID(),
};
