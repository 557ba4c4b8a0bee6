// A browser has no secure store. The content security policy keeps other scripts away from these.
export const readSecret = async (key) => localStorage.getItem(key);
export const writeSecret = async (key, value) => localStorage.setItem(key, value);
export const deleteSecret = async (key) => localStorage.removeItem(key);
