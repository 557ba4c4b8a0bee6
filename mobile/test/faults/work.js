import { REPAIR } from '../../../test/support/leaks';
import { reportWrite, writeTo } from '../support/queueRun';

const times = (count, make) => Array.from({ length: count }, make);

/** Makes writes that can be told apart on the server: each text and each photo's width is used once. */
function createMarks(seed) {
  let last = 20;
  return {
    text: () => `Schedule ${seed}, entry ${++last}`,
    photos: (kind, count) => times(count, () => ({ kind, width: ++last })),
  };
}

const job = (event, action, leak, body, photos) => ({
  event,
  leak: leak.description,
  write: writeTo(leak, action, body, photos),
});

const note = (leak, marks) => job('note', 'notes', leak, { body: marks.text() });

function staffWork(org, leaks, random, marks) {
  function report(same) {
    const description = marks.text();
    const write = reportWrite(
      org,
      { description, same_as: same?.id },
      marks.photos('report', random.between(0, 3)),
    );
    return { event: same ? 'note' : 'reported', leak: same?.description ?? description, write };
  }
  return [
    times(random.between(1, 3), () => report()),
    ...leaks.map((leak) => [note(leak, marks), report(leak), note(leak, marks)]),
  ];
}

function contractorWork(org, leaks, random, marks) {
  const visit = (leak, outcome) => [
    job('dispatched', 'dispatch', leak, { crew_name: 'Crew A' }),
    job('arrived', 'arrive', leak),
    job('repair_documented', 'repair', leak, { ...REPAIR, work_performed: marks.text() }, [
      ...marks.photos('before', random.between(0, 1)),
      ...marks.photos('after', random.between(1, 2)),
    ]),
    ...times(random.between(0, 1), () => note(leak, marks)),
    job(outcome, 'complete', leak, { outcome }),
  ];
  return leaks.map((leak) => [
    job('acknowledged', 'acknowledge', leak),
    ...(random.chance(0.25) ? visit(leak, 'follow_up') : []),
    ...visit(leak, 'completed'),
  ]);
}

function interleave(sequences, random) {
  const waiting = () => sequences.filter((sequence) => sequence.length > 0);
  return times(sequences.flat().length, () => random.oneOf(waiting()).shift());
}

/**
 * One user's work on leaks that are reported for it now. Each of `jobs` is a `write`, with the `event` that it must
 * cause once, and the description of the `leak` that it belongs to. `observer` is told of every one.
 */
export async function planWork(org, seed, random) {
  const marks = createMarks(seed);
  const leaks = await Promise.all(
    times(random.between(1, 2), () => org.report({ description: marks.text() })),
  );
  const [user, observer, workOf] = random.oneOf([
    [org.staff2, org.contractor, staffWork],
    [org.contractor, org.staff, contractorWork],
  ]);
  return { user, observer, leaks, jobs: interleave(workOf(org, leaks, random, marks), random) };
}
