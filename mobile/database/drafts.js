import { workRecordsOf } from './records';

/** A draft is `{ id, client_id, action, leak_id, title, values, saved_at, problem? }`. */
export const draftsOf = (account) => workRecordsOf(account, 'drafts');

export const readDrafts = async (account) =>
  (await draftsOf(account).all()).sort((a, b) => b.saved_at.localeCompare(a.saved_at));

export const saveDraft = (account, draft) =>
  draftsOf(account).put(draft.id, { ...draft, saved_at: new Date().toISOString() });
