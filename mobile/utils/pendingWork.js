import { effectOf } from '../../domain/effects.js';
import { statusAllows } from '../../domain/statusFlow.js';
import { isUrgent } from '../../domain/urgency.js';

function progressOf(items) {
  const photos = items.flatMap((item) => item.photos);
  return {
    unsent: items.some((item) => !item.sent),
    photos: photos.length,
    photosSent: photos.filter((photo) => photo.id).length,
  };
}

/** A leak as its user expects to see it: as last heard of, with their queued writes applied and marked `pending`. */
export function asExpected(leak, latestRows, queue) {
  const latest = latestRows[leak.id];
  const known = latest?.version > leak.version ? { ...leak, ...latest } : leak;
  const items = queue.filter((item) => item.leak_id === leak.id);
  if (items.length === 0) return known;
  const expected = { ...known, confirmed_status: known.status, pending: progressOf(items) };
  for (const { action, body, queued_at } of items) {
    if (action !== 'report' && statusAllows(action, expected))
      Object.assign(expected, effectOf(action, expected, body, queued_at));
  }
  return expected;
}

/** A queued report, in the shape of a leak. It has no number yet. */
export const unsentLeakOf = (item) => ({
  ...item.body,
  ...item.place,
  id: item.client_id,
  urgent: isUrgent(item.body),
  reported_at: item.queued_at,
  photos: item.photos,
  pending: progressOf([item]),
});

export const isUnsentReport = (item) => item.action === 'report' && !item.sent;

/** Adds the notes and report photos that are still queued to a leak's details. */
export function withQueuedDetails(leak, queue, user) {
  const items = queue.filter((item) => item.leak_id === leak.id);
  const notAmong = (records) => (queued) => !records.some((record) => record.client_id === queued.client_id);
  const notes = items
    .filter((item) => item.action === 'notes')
    .filter(notAmong(leak.notes))
    .map((item) => ({
      id: item.client_id,
      body: item.body.body,
      author_name: user.display_name,
      pending: true,
    }));
  const photos = items
    .flatMap((item) => (item.action === 'report' ? item.photos : []))
    .filter((photo) => !photo.problem)
    .filter(notAmong(leak.photos));
  return { ...leak, notes: [...leak.notes, ...notes], photos: [...leak.photos, ...photos] };
}
