import AsyncStorage from '@react-native-async-storage/async-storage';
import { checkClaims, deleteAccount, restoreClaims, useClaims } from '../src/context/deletion';
import { api } from '../src/services/server/api';
import { session } from '../src/services/server/session';
import { eraseSharedFiles, shareTextFile } from '../src/services/files/textFiles';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(folder, name) {
      this.name = name;
    }
    write(text) {
      mockFiles.set(this.name, text);
    }
    delete() {
      mockFiles.delete(this.name);
    }
  }
  const folder = (name) => ({ name, delete: () => mockFiles.delete(name) });
  const entryOf = (name) => (name.includes('.') ? new File(null, name) : folder(name));
  return { File, Paths: { cache: { list: () => [...mockFiles.keys()].map(entryOf) } } };
});

const [userId, claimCode] = ['sample-user', 'ABCD-1234-EFGH'];
const failing = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

async function restart() {
  useClaims.setState({ claims: [] });
  await restoreClaims();
}

async function loseTheReply() {
  await session.write({ userId });
  jest.spyOn(api, 'deleteMe').mockImplementation(failing('no_connection'));
  await expect(deleteAccount(claimCode)).rejects.toThrow('no_connection');
  await restart();
}

test('after a lost reply the keychain still has the code, and the phone is cleared once it is confirmed', async () => {
  await AsyncStorage.setItem(`unsettled-scan.${userId}`, '{}');
  await shareTextFile({ text: '{}', fileName: 'data.json' });
  await loseTheReply();
  jest.spyOn(api, 'getClaimStatus').mockImplementationOnce(failing('no_connection'));
  await checkClaims();
  expect(useClaims.getState().claims).toEqual([{ claimCode, userId }]);
  expect(mockFiles.size).toBe(1);

  api.getClaimStatus.mockResolvedValue({ amountIdr: 5000, paidAt: null });
  await checkClaims();
  await restart();
  expect(useClaims.getState().claims).toEqual([{ claimCode, amountIdr: 5000 }]);
  expect([session.read(), mockFiles.size, await AsyncStorage.getAllKeys()]).toEqual([null, 0, []]);
});

test('a code is kept while its request could still arrive, and dropped once it cannot', async () => {
  await loseTheReply();
  jest.spyOn(api, 'getClaimStatus').mockImplementation(failing('not_found'));
  await checkClaims();
  expect(useClaims.getState().claims).toHaveLength(1);

  await session.clear();
  await checkClaims();
  expect(useClaims.getState().claims).toEqual([]);
});

test("the pickers' copies of photos and tracks are erased too, and other libraries' folders are not", () => {
  for (const name of ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'http-cache']) mockFiles.set(name);
  eraseSharedFiles();
  expect([...mockFiles.keys()]).toEqual(['http-cache']);
});
