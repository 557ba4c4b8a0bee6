import { v4 as newId } from 'uuid';
import { oneAtATime } from '../utils/promises';
import { draftsOf, saveDraft } from './drafts';

const contentOf = (values) =>
  JSON.stringify(values, (key, value) => (value === '' || value === null ? undefined : value));

/**
 * Keeps one open form's draft in storage. It takes an id of its own at the first change, so that two browser tabs
 * that resumed the same draft do not overwrite each other. Every change gives it a new client_id, so that
 * the same draft sent twice is one write, and two different ones are two.
 */
export function createDraftKeeper(account, about, blankValues, resumed) {
  const ownId = newId();
  const current = { id: resumed?.id ?? ownId, client_id: resumed?.client_id ?? newId() };
  let content = contentOf({ ...blankValues, ...resumed?.values });
  let closed = false;
  const inTurn = oneAtATime((step) => step());

  return {
    save: (values) =>
      inTurn(async () => {
        if (closed || contentOf(values) === content) return;
        current.client_id = newId();
        const isBlank = contentOf(values) === contentOf(blankValues);
        const draft = { ...about, ...current, id: ownId, values, replaces: resumed?.client_id };
        if (!isBlank) await saveDraft(account, draft);
        if (isBlank || current.id !== ownId) await draftsOf(account).remove(current.id);
        current.id = ownId;
        content = contentOf(values);
      }),
    /** Hands `{ id, client_id }` to whatever sends or discards the draft. Nothing is saved after that succeeds. */
    close: (finish) =>
      inTurn(async () => {
        await finish(current);
        closed = true;
        return current.client_id;
      }),
  };
}
