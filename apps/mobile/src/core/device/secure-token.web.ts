/** A browser has no secure store, so the token stays with the site's data. */
export const secureToken = (key: string) => ({
  read: async () => localStorage.getItem(key),
  write: async (token: string) => localStorage.setItem(key, token),
  remove: async () => localStorage.removeItem(key),
});
