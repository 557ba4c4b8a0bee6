import { randomUUID } from 'node:crypto';
import { makeJpeg } from './jpeg.js';

export const REPAIR = {
  source_category: 'flashing',
  work_performed: 'Resealed the flashing',
  labor_hours: 2.5,
};

/** Shortcuts through a leak's life in one building. */
export function leakHelpers({ building, staff, contractor, owner }) {
  /** A valid report that is not urgent. */
  const reportBody = (fields) => ({
    client_id: randomUUID(),
    building_id: building.id,
    location_text: 'Room 4',
    severity: 'moderate',
    active_water: false,
    description: 'Stain on the ceiling',
    ...fields,
  });

  const report = (fields, by = staff) => by.post('/leaks', reportBody(fields));
  const act = (by, leak, action, body) => by.post(`/leaks/${leak.id}/${action}`, body);

  /** Uploads an after photo and saves a repair that names it. */
  async function repair(leak, fields, by = contractor) {
    const photo = await by.upload(leak.id, await makeJpeg({ width: 64, height: 48 }), { kind: 'after' });
    return act(by, leak, 'repair', { ...REPAIR, photo_ids: [photo.id], ...fields });
  }

  // For each status: the one before it, and the step from there.
  const steps = {
    acknowledged: ['reported', (leak) => act(contractor, leak, 'acknowledge')],
    dispatched: ['acknowledged', (leak) => act(contractor, leak, 'dispatch', { crew_name: 'Crew A' })],
    repair_documented: ['dispatched', repair],
    completed: ['repair_documented', (leak) => act(contractor, leak, 'complete')],
    follow_up: ['repair_documented', (leak) => act(contractor, leak, 'complete', { outcome: 'follow_up' })],
    verified: ['completed', (leak) => act(owner, leak, 'verify')],
    cancelled: ['reported', (leak) => act(staff, leak, 'cancel')],
  };

  /** Takes a leak forward to `status`. */
  async function advance(leak, status) {
    if (leak.status === status) return leak;
    const [previous, step] = steps[status];
    return step(await advance(leak, previous));
  }

  const leakIn = async (status, fields) => advance(await report(fields), status);

  return { reportBody, report, act, repair, advance, leakIn };
}
