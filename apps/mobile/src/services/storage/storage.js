import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readStored(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch {
    // A damaged value must not keep the app from opening.
    return null;
  }
}

export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** The key for something that belongs to one account. Choosing to sign out erases all such keys. */
export const accountKey = (userId, name) => `account.${userId}.${name}`;

// What the server can send again. All else that an account stores is its user's own work.
const COPIES = ['reads', 'rides'];

const findKeys = async (isWanted) => (await AsyncStorage.getAllKeys()).filter(isWanted);
const eraseKeys = async (isUnwanted) => AsyncStorage.multiRemove(await findKeys(isUnwanted));

/** What each account that has used this phone stores under `name`. */
export async function readOfEveryAccount(name) {
  const keys = await findKeys((key) => key === accountKey(key.split('.')[1], name));
  return (await Promise.all(keys.map(readStored))).filter(Boolean);
}

export const eraseAccountCopies = (userId) =>
  AsyncStorage.multiRemove(COPIES.map((name) => accountKey(userId, name)));

export const eraseAccountStorage = (userId) => eraseKeys((key) => key.startsWith(accountKey(userId, '')));

/** For a deleted account: also what a sign-out keeps for its owner's return. */
export const eraseEverythingOf = (userId) => eraseKeys((key) => key.includes(userId));
