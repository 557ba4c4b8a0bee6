import * as z from 'zod';
import { HAZARDS, PHOTO_KINDS, SEVERITIES, SOURCES } from '../labels.js';
import { LIMITS } from '../limits.js';
import {
  between,
  choice,
  flag,
  id,
  instant,
  line,
  optional,
  phone,
  setOf,
  text,
  typed,
  wholeBetween,
} from './fields.js';

export const AFTER_PHOTO_REQUIRED = 'Add at least one after photo';

const severity = choice(SEVERITIES, 'Choose a severity');
const hazards = setOf(choice(HAZARDS), HAZARDS.length);
const reason = optional(text(LIMITS.text));
const crewName = line(LIMITS.name, 'Name the crew');

export const reportSchema = z
  .object({
    client_id: id(),
    building_id: id('Choose a building'),
    roof_area_id: optional(id()),
    location_text: optional(line(LIMITS.line)),
    floor_room: optional(line(LIMITS.name)),
    severity,
    active_water: flag('Choose yes or no'),
    description: text(LIMITS.text, 'Describe the leak'),
    hazards: optional(hazards),
    callback_phone: optional(phone),
    lat: optional(between(-90, 90)),
    lng: optional(between(-180, 180)),
    observed_at: optional(instant),
    photo_count: wholeBetween(0, LIMITS.reportPhotos).optional(),
    same_as: optional(id()),
  })
  .refine((report) => Boolean(report.roof_area_id || report.location_text), {
    path: ['location_text'],
    error: 'Choose a roof area or say where it is',
    // Also when other fields are wrong, so that a form shows all its errors at once.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });

const write = (fields) => z.object({ client_id: id().optional(), ...fields });
const fieldWork = (fields) => write({ occurred_at: optional(instant), ...fields });

/** The body of each action in statusFlow.js. */
export const actionSchemas = {
  acknowledge: write({}),
  dispatch: write({ crew_name: crewName, planned_arrival: optional(instant) }),
  arrive: fieldWork({}),
  repair: fieldWork({
    source_category: choice(SOURCES, 'Choose the source'),
    source_notes: optional(text(LIMITS.longText)),
    work_performed: text(LIMITS.longText, 'Describe the work'),
    labor_hours: typed(
      between(0, LIMITS.laborHours, `Labor hours must be between 0 and ${LIMITS.laborHours}`),
    ),
    materials: optional(text(LIMITS.longText)),
    photo_ids: setOf(id(), LIMITS.repairPhotos, `A repair can have at most ${LIMITS.repairPhotos} photos`),
  }),
  reschedule: write({ crew_name: optional(crewName), planned_arrival: optional(instant), reason }),
  complete: fieldWork({ outcome: choice(['completed', 'follow_up']).default('completed'), reason }),
  verify: write({ reason }),
  reopen: write({ reason }),
  worsen: write({
    severity: optional(severity),
    active_water: optional(flag()),
    hazards: optional(hazards),
    reason,
  }),
  notes: write({ body: text(LIMITS.longText, 'Write a note') }),
  cancel: write({ reason }),
};

export const photoFieldsSchema = write({ kind: choice(PHOTO_KINDS), taken_at: instant });
