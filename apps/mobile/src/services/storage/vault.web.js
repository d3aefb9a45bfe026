const keyOf = (name) => `vault.${name}`;

/** A browser has no keychain: the origin's own storage is the closest thing. */
export const vault = {
  read: async (name) => JSON.parse(localStorage.getItem(keyOf(name))),
  write: async (name, value) => localStorage.setItem(keyOf(name), JSON.stringify(value)),
  erase: async (name) => localStorage.removeItem(keyOf(name)),
  /** Another tab may refresh the tokens or sign out. */
  watch: (name, listener) =>
    addEventListener('storage', (event) => event.key === keyOf(name) && listener(JSON.parse(event.newValue))),
};
