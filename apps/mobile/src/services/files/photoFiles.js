import { Directory, File, Paths } from 'expo-file-system';

// A draft's photos are copied out of the cache, which the system may empty.
const folder = () => new Directory(Paths.document, 'draft-photos');
const fileOf = (id) => new File(folder(), `${id}.jpg`);

export async function keepPhoto(id, uri) {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileOf(id), { overwrite: true });
}

/** Where a kept photo can be read, or null if it is gone. */
export const findKeptPhoto = async (id) => (fileOf(id).exists ? fileOf(id).uri : null);

export const listKeptPhotos = async () =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name.replace('.jpg', ''))
    : [];

export async function forgetPhoto(id) {
  if (fileOf(id).exists) fileOf(id).delete();
}

/** The `file` of an upload. */
export const toUpload = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
