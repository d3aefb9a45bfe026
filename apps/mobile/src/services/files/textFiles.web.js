import { saveDownload } from './download';

export async function shareTextFile({ text, fileName, mimeType }) {
  saveDownload(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
}

/** A browser keeps no copy of what it downloads. */
export function eraseSharedFiles() {}
