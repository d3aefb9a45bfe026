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

/** The key for something that belongs to one account. Signing out erases all such keys. */
export const accountKey = (userId, name) => `account.${userId}.${name}`;

export async function eraseAccountStorage(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountKey(userId, ''))));
}

/** For a deleted account: also what a sign-out keeps for its owner's return. */
export async function eraseEverythingOf(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId)));
}
