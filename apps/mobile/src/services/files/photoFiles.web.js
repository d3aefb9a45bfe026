import { openDB } from 'idb';

const STORE = 'photos';
let opening;
const database = () =>
  (opening ??= openDB('draft-photos', 1, { upgrade: (db) => db.createObjectStore(STORE) }));

export const toUpload = async (uri) => (await fetch(uri)).blob();

export const keepPhoto = async (id, uri) => (await database()).put(STORE, await toUpload(uri), id);

export async function findKeptPhoto(id) {
  const photo = await (await database()).get(STORE, id);
  return photo ? URL.createObjectURL(photo) : null;
}

export const listKeptPhotos = async () => (await database()).getAllKeys(STORE);

export const forgetPhoto = async (id) => (await database()).delete(STORE, id);
