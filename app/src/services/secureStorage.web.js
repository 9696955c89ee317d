// Browsers have no keychain. The page's content security policy keeps other scripts away.
export const getItemAsync = async (key) => localStorage.getItem(key);
export const setItemAsync = async (key, value) => localStorage.setItem(key, value);
export const deleteItemAsync = async (key) => localStorage.removeItem(key);
