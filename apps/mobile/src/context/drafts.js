import { ApiError } from '@bus-ticket-running/contract/client';
import { create } from 'zustand';
import { api } from '../services/server/api';
import {
  findKeptPhoto,
  forgetPhoto,
  keepPhoto,
  listKeptPhotos,
  toUpload,
} from '../services/files/photoFiles';
import { markStale } from '../services/server/reads';
import { accountKey, readOfEveryAccount, readStored, writeStored } from '../services/storage/storage';

const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * Posts that the server has not yet confirmed, newest first: { id, type, text, runId, tripId, photos,
 * sending, problem, mayBePosted }. A photo is { id, url? }, with its `url` once uploaded.
 */
export const useDrafts = create(() => ({ userId: null, drafts: [] }));

const storageKey = (userId) => accountKey(userId, 'drafts');
const allDrafts = () => useDrafts.getState().drafts;
const photoIdsOf = (drafts) => drafts.flatMap(({ photos }) => photos.map(({ id }) => id));

export const findDraft = (id) => allDrafts().find((draft) => draft.id === id);

// What is left behind goes at the next start.
function forgetPhotos(ids) {
  const stillUsed = photoIdsOf(allDrafts());
  return Promise.allSettled(ids.filter((id) => !stillUsed.includes(id)).map(forgetPhoto));
}

/** A full disk costs a draft its safety from a restart, and must not also keep it from being posted. */
async function save(drafts) {
  useDrafts.setState({ drafts });
  await writeStored(storageKey(useDrafts.getState().userId), drafts).catch(() => {});
}

async function change(id, changes) {
  if (!findDraft(id)) return;
  await save(allDrafts().map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)));
}

export async function discardDraft(id) {
  const draft = findDraft(id);
  if (!draft) return;
  await save(allDrafts().filter((other) => other !== draft));
  await forgetPhotos(photoIdsOf([draft]));
}

async function upload(photo) {
  const uri = await findKeptPhoto(photo.id);
  if (!uri) throw new ApiError({ code: 'photo_lost' });
  const { url } = await api.uploadMedia({ file: await toUpload(uri) }, { timeoutMs: UPLOAD_TIMEOUT_MS });
  return { ...photo, url };
}

/** Each step reads the draft afresh, so that nothing is sent once it is discarded or its author has left. */
async function deliver(id) {
  const waiting = findDraft(id)?.photos.find(({ url }) => !url);
  if (waiting) {
    const uploaded = await upload(waiting);
    await change(id, {
      photos: findDraft(id)?.photos.map((photo) => (photo === waiting ? uploaded : photo)),
    });
    return deliver(id);
  }
  await change(id, { mayBePosted: true });
  if (!findDraft(id)) return undefined;
  const { type, text, runId, tripId, photos } = findDraft(id);
  return api.createPost({ draftId: id, type, text, runId, tripId, mediaUrls: photos.map(({ url }) => url) });
}

/** The server deletes uploads that stay unused for a day. */
async function deliverWithFreshUploads(id, error) {
  if (!error.fields?.mediaUrls) throw error;
  await change(id, { mayBePosted: false, photos: findDraft(id)?.photos.map((photo) => ({ id: photo.id })) });
  return deliver(id);
}

/** Uploads what is still missing, then posts. The draft's id goes along, so that a repeat posts nothing new. */
export async function sendDraft(id) {
  if (findDraft(id)?.sending !== false) return;
  await change(id, { sending: true, problem: null });
  try {
    await deliver(id).catch((error) => deliverWithFreshUploads(id, error));
    await discardDraft(id);
    markStale('posts');
  } catch ({ code = 'server_error', fields, isAnswer }) {
    await change(id, { sending: false, problem: { code, fields }, ...(isAnswer && { mayBePosted: false }) });
  }
}

/** Stores a new or edited draft, whose new photos have a temporary `uri`, and starts to send it. */
export async function submitDraft({ photos, ...fields }) {
  const { userId } = useDrafts.getState();
  for (const { id, uri } of photos) if (uri) await keepPhoto(id, uri);
  if (useDrafts.getState().userId !== userId) return;
  const replaced = allDrafts().filter(({ id }) => id === fields.id);
  const draft = { ...fields, photos: photos.map(({ id, url }) => ({ id, url })), sending: false };
  await save([draft, ...allDrafts().filter(({ id }) => id !== draft.id)]);
  forgetPhotos(photoIdsOf(replaced));
  sendDraft(draft.id);
}

/** Erases every photo that is in no account's drafts. If storage cannot be read, they wait for the next start. */
export const forgetUnusedPhotos = () =>
  Promise.all([listKeptPhotos(), readOfEveryAccount('drafts')]).then(
    ([kept, drafts]) => forgetPhotos(kept.filter((id) => !photoIdsOf(drafts.flat()).includes(id))),
    () => {},
  );

/** Loads this account's drafts, or none. */
export async function restoreDrafts(userId) {
  const stored = (userId && (await readStored(storageKey(userId)))) || [];
  useDrafts.setState({ userId, drafts: stored.map((draft) => ({ ...draft, sending: false })) });
  await forgetUnusedPhotos();
}
