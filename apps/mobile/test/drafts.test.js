import { ApiError } from '@bus-ticket-running/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { discardDraft, findDraft, restoreDrafts, sendDraft, submitDraft } from '../src/context/drafts';
import { api } from '../src/services/server/api';
import { pickPhotos } from '../src/services/files/photoPicker';
import { eraseAccountStorage } from '../src/services/storage/storage';

const mockDisk = new Set();
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return [...mockDisk].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    list = () => [...mockDisk].map((uri) => new Entry(uri));
    copy = async (target) => mockDisk.add(target.uri);
    delete = () => mockDisk.delete(this.uri);
  }
  return { Paths: { document: 'file:///documents' }, File: Entry, Directory: Entry };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../src/services/server/api', () => ({ api: { uploadMedia: jest.fn(), createPost: jest.fn() } }));
jest.mock('../src/services/server/reads', () => ({ markStale() {} }));

const settle = () => new Promise((resolve) => setTimeout(resolve));
const noSignal = () => new ApiError({ code: 'no_connection' });
const photo = (id) => ({ id, uri: `file:///cache/${id}.jpg` });
const keptAt = (id) => `file:///documents/draft-photos/${id}.jpg`;
const uploaded = () => api.uploadMedia.mock.calls.map(([{ file }]) => file.uri);

async function submit(photos = [photo('a'), photo('b')]) {
  await submitDraft({ id: 'd1', type: 'diary', text: 'Hello', photos });
  await settle();
}

beforeEach(async () => {
  api.uploadMedia.mockImplementation(async () => ({ url: `url${uploaded().length}` }));
  await AsyncStorage.clear();
  await restoreDrafts('u1');
});

test('a draft outlasts the app being killed, and goes on from the photo that it had reached', async () => {
  api.uploadMedia.mockResolvedValueOnce({ url: 'first' }).mockReturnValueOnce(new Promise(() => {}));
  await submit();
  await restoreDrafts('u1');
  await Promise.all([sendDraft('d1'), sendDraft('d1')]);
  expect(uploaded()).toEqual(['a', 'b', 'b'].map(keptAt));
  expect(api.createPost.mock.calls).toMatchObject([[{ draftId: 'd1', mediaUrls: ['first', 'url3'] }]]);
  expect([findDraft('d1'), mockDisk.size]).toEqual([undefined, 0]);
});

test('photos that the server has since deleted are uploaded again', async () => {
  api.createPost.mockRejectedValueOnce(
    new ApiError({ code: 'invalid_input', fields: { mediaUrls: 'unknown_media' } }, 400),
  );
  await submit();
  expect(api.createPost).toHaveBeenLastCalledWith(expect.objectContaining({ mediaUrls: ['url3', 'url4'] }));
  expect(findDraft('d1')).toBeUndefined();
});

test('only a draft that cannot have been posted may be edited, and a photo taken out is erased', async () => {
  api.createPost
    .mockRejectedValueOnce(noSignal())
    .mockRejectedValueOnce(new ApiError({ code: 'run_is_private' }, 422))
    .mockRejectedValueOnce(noSignal());
  await submit();
  expect(findDraft('d1')).toMatchObject({ mayBePosted: true, problem: { code: 'no_connection' } });
  await sendDraft('d1');
  expect(findDraft('d1')).toMatchObject({ mayBePosted: false, problem: { code: 'run_is_private' } });
  await submit(findDraft('d1').photos.slice(1));
  expect([[...mockDisk], uploaded().length]).toEqual([[keptAt('b')], 2]);
});

test.each([
  ['discarded', () => discardDraft('d1')],
  ['left by signing out', () => eraseAccountStorage('u1').then(() => restoreDrafts(null))],
])('a draft %s during an upload is never posted, and its photos are erased', async (_, abandon) => {
  const upload = {};
  api.uploadMedia.mockReturnValueOnce(new Promise((resolve) => (upload.finish = resolve)));
  await submit();
  await abandon();
  upload.finish({ url: 'late' });
  await settle();
  expect([uploaded().length, api.createPost.mock.calls.length, mockDisk.size]).toEqual([1, 0, 0]);
});

test('picked photos become JPEGs of 1,600 pixels at most, and one that is unreadable is counted', async () => {
  const resize = jest.fn();
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release() {},
    async renderAsync() {
      if (uri === 'broken') throw new Error('Cannot decode');
      return { release() {}, saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }) };
    },
  }));
  const assets = [
    { uri: 'tall', width: 3000, height: 4000 },
    { uri: 'broken', width: 0, height: 0 },
    { uri: 'small', width: 800, height: 600 },
  ];
  launchImageLibraryAsync.mockResolvedValueOnce({ assets }).mockResolvedValueOnce({ assets: null });
  expect(await pickPhotos(3)).toEqual({ uris: ['tall.jpeg', 'small.jpeg'], unreadable: 1, surplus: 0 });
  expect(resize.mock.calls).toEqual([[{ height: 1600 }]]);
  expect((await pickPhotos(3)).uris).toEqual([]);
});
