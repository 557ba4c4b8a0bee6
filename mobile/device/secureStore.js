import * as SecureStore from 'expo-secure-store';

// The default is unreadable while the phone is locked, which is when the background task runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
