import { v4 as newId } from 'uuid';
import { compressPhoto } from '../device/compressPhoto';
import { unsentPhotoFiles } from '../device/photoFiles';
import { readDrafts } from './drafts';
import { readQueue } from './queue';
import { STORAGE_FULL } from './records';

/** Compresses a picked photo and moves it out of the picker's folder, which the system may purge. */
export async function keepPhoto(uri, kind) {
  const jpeg = await compressPhoto(uri).catch((cause) => {
    throw new Error('A file was left out because it is not a photo that this device can read.', { cause });
  });
  const file = `${newId()}.jpg`;
  await unsentPhotoFiles.adopt(file, jpeg.uri).catch((cause) => {
    throw new Error(STORAGE_FULL, { cause });
  });
  return { file, kind, taken_at: new Date().toISOString(), width: jpeg.width, height: jpeg.height };
}

/** Deletes the files of these photos, except those that a draft or a queued write still needs. */
export async function releasePhotos(account, photos = []) {
  if (photos.length === 0) return;
  // Work is saved in its new place before it leaves the old one. Looking at the drafts both before and after
  // the queue therefore sees it, whichever way it is moving.
  const drafts = await readDrafts(account);
  const queue = await readQueue(account);
  drafts.push(...(await readDrafts(account)));
  const needed = [
    ...drafts.flatMap((draft) => draft.values.photos ?? []),
    // A repair keeps its uploaded photos until it is accepted, since a refusal turns it into a draft.
    ...queue.flatMap((item) => item.photos.filter((photo) => !item.sent || !photo.id)),
  ];
  for (const { file } of photos) {
    if (!needed.some((photo) => photo.file === file)) await unsentPhotoFiles.remove(file);
  }
}
