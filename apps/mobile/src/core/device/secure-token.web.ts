const KEY = 'session-token';

/** A browser has no secure store, so the token stays with the site's data. */
export const secureToken = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
