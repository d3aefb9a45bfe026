import { getRandomValues } from 'expo-crypto';

/** 128 random bits as hex. Unlike `randomUUID`, this also works in a browser on plain HTTP. */
export const randomId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
