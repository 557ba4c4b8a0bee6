import { v5 as derivedId } from 'uuid';
import { ACTIONS } from '../../domain/statusFlow.js';
import { saveDraft } from './drafts';
import { queueOf, readQueue } from './queue';
import { workRecordsOf } from './records';

/** Messages the user has not seen yet. Stored, because a refusal can come while the app is in the background. */
export const refusalsOf = (account) => workRecordsOf(account, 'refusals');

const STANDS_ALONE = ['report', 'notes', 'worsen'];

const dependsOn = (refused) => (item) =>
  Boolean(ACTIONS[refused.action]?.to) &&
  item.leak_id === refused.leak_id &&
  item.order > refused.order &&
  !STANDS_ALONE.includes(item.action);

async function returnToDrafts(account, item, problem) {
  const { client_id, action, leak_id, title, values, sent } = item;
  const photos = item.photos
    .filter((photo) => !photo.missing && !(sent && photo.id))
    .map(({ file, kind, taken_at, width, height }) => ({ file, kind, taken_at, width, height }));
  const isWorthKeeping = sent ? photos.length > 0 : Boolean(values);
  if (isWorthKeeping) {
    await saveDraft(account, {
      id: client_id,
      client_id: derivedId('again', client_id),
      action,
      leak_id: action === 'report' ? null : leak_id,
      title,
      // Photos left over from a report that went through must not open a second leak.
      values: { ...values, photos, same_as: sent ? leak_id : null },
      problem,
    });
  }
  return isWorthKeeping;
}

/** Takes a refused write, and those that depend on it, out of the queue. What was typed becomes a draft. */
export async function withdraw(account, refused, { message, conflict }) {
  const queue = await readQueue(account);
  // Another replay has withdrawn it, and the user may have sent or discarded its draft since.
  if (!queue.some((item) => item.client_id === refused.client_id)) return;
  // The refused write leaves last: if the app dies here, it is refused again and its dependents still go with it.
  const leaving = [...queue.filter(dependsOn(refused)), refused];
  let keptDraft = false;
  for (const item of leaving) keptDraft = (await returnToDrafts(account, item, message)) || keptDraft;
  await refusalsOf(account).put(refused.client_id, {
    id: refused.client_id,
    title: refused.title,
    message,
    conflict,
    dropped: leaving.slice(0, -1).map((item) => item.action),
    kept_draft: keptDraft,
  });
  for (const item of leaving) await queueOf(account).remove(item.client_id);
}
