// The indexes by status end with these, so that a search fetches only the leaks that match.
const SEARCHED = 'building_search, area_search, place_search';

export const createLeaks = ({ key, postgres }) => [
  // A leak repeats its building's organization, company and names, so that a list reads this table alone.
  `create table leaks (
    id ${key} primary key,
    org_id ${key} not null,
    contractor_company_id ${key},
    building_id ${key} not null references buildings,
    roof_area_id ${key} references roof_areas,
    number bigint not null,
    version bigint not null,
    client_id ${key} not null,
    status ${key} not null,
    status_since ${key} not null,
    status_by text,
    reported_by ${key} not null references users,
    reported_at ${key} not null,
    follower_ids json not null,

    triage_rank bigint not null,
    arrival_order ${key} not null,
    crew_key ${key},
    building_search text not null,
    area_search text not null,
    place_search text not null,

    building_name text not null,
    roof_area_label text,
    location_text text,
    floor_room text,
    severity text not null,
    active_water boolean not null,
    hazards json not null,
    urgent boolean not null,
    callback_phone text,
    lat double precision,
    lng double precision,
    thumbnail_id ${key},
    photos_expected integer not null,
    photos_received integer not null,

    observed_at ${key},
    acknowledged_at ${key},
    dispatched_at ${key},
    crew_name text,
    planned_arrival ${key},
    arrived_at ${key},
    completed_at ${key},
    verified_at ${key},

    realerts_sent integer not null,
    realert_from ${key},
    reminded boolean not null,
    reminder_from ${key},
    idle_since ${key},
    stall_alerted boolean not null,
    stalls_at ${key},
    overdue_plan ${key},
    overdue_at ${key},

    undelivered_position bigint,
    description text not null,
    alert json not null,
    unique (org_id, number)
  )`,

  // These end with what the role scope reads, so that others' leaks are passed over without fetching them.
  'create index leaks_org_newest on leaks (org_id, reported_at, number, building_id)',
  `create index leaks_org_status on leaks (org_id, status, reported_at, number, building_id, ${SEARCHED})`,
  'create index leaks_org_urgency on leaks (org_id, status, triage_rank, reported_at, number, building_id)',
  'create index leaks_org_arrival on leaks (org_id, status, arrival_order, number, building_id)',
  'create index leaks_org_changes on leaks (org_id, version, building_id, contractor_company_id)',

  'create index leaks_company_newest on leaks (contractor_company_id, reported_at, number)',
  `create index leaks_company_status on leaks (contractor_company_id, status, reported_at, number, ${SEARCHED})`,
  'create index leaks_company_urgency on leaks (contractor_company_id, status, triage_rank, reported_at, number)',
  'create index leaks_company_arrival on leaks (contractor_company_id, status, arrival_order, number)',
  `create index leaks_company_crew on leaks (contractor_company_id, crew_key, status, arrival_order, number)
    where crew_key is not null`,
  'create index leaks_building_newest on leaks (building_id, reported_at, number)',
  `create index leaks_building_status on leaks (building_id, status, reported_at, number, triage_rank, ${SEARCHED})`,
  'create index leaks_area_newest on leaks (building_id, roof_area_id, reported_at, number, status)',
  `create index leaks_undelivered on leaks (contractor_company_id, undelivered_position)
    where undelivered_position is not null`,
  ...['realert_from', 'reminder_from', 'stalls_at', 'overdue_at'].map(
    (clock) => `create index leaks_${clock} on leaks (${clock}) where ${clock} is not null`,
  ),
  // Without these PostgreSQL takes every word for rare, and reads all leaks to find a page of a common one.
  ...(postgres
    ? ['create statistics leaks_search on (building_search || area_search || place_search) from leaks']
    : []),

  `create table notes (
    id ${key} primary key,
    leak_id ${key} not null references leaks,
    position bigint not null,
    client_id ${key},
    author_id ${key} not null references users,
    body text not null,
    created_at ${key} not null
  )`,
  'create index notes_by_leak on notes (leak_id, position)',

  `create table repairs (
    id ${key} primary key,
    leak_id ${key} not null references leaks,
    position bigint not null,
    contractor_company_id ${key} not null references contractor_companies,
    source_category ${key} not null,
    source_notes text,
    work_performed text not null,
    labor_hours double precision not null,
    materials text,
    documented_by ${key} not null references users,
    documented_at ${key} not null
  )`,
  'create index repairs_by_leak on repairs (leak_id, source_category)',

  `create table photos (
    id ${key} primary key,
    leak_id ${key} not null references leaks,
    position bigint not null,
    repair_id ${key} references repairs,
    client_id ${key},
    uploaded_by ${key} not null references users,
    kind text not null,
    storage_path text not null,
    taken_at ${key} not null,
    uploaded boolean not null,
    width integer not null,
    height integer not null,
    unique (leak_id, uploaded_by, client_id)
  )`,

  `create table crews (
    contractor_company_id ${key} not null references contractor_companies,
    name_key ${key} not null,
    name text not null,
    position bigint not null,
    primary key (contractor_company_id, name_key)
  )`,
];
