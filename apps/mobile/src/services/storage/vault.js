import * as Keychain from 'react-native-keychain';

const serviceOf = (name) => `bus-ticket-running.${name}`;

/** Secrets, as JSON in the phone's keychain. They stay on this phone and out of its backups. */
export const vault = {
  async read(name) {
    const entry = await Keychain.getGenericPassword({ service: serviceOf(name) });
    return entry ? JSON.parse(entry.password) : null;
  },
  async write(name, value) {
    await Keychain.setGenericPassword(name, JSON.stringify(value), {
      service: serviceOf(name),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async erase(name) {
    await Keychain.resetGenericPassword({ service: serviceOf(name) });
  },
  /** Hears of changes that this running app did not make. On a phone there are none. */
  watch() {},
};
