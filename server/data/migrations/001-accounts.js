export const createAccounts = ({ key }) => [
  `create table organizations (
    id ${key} primary key,
    name text not null,
    time_zone text not null,
    position bigint not null default 0,
    last_leak_number bigint not null default 1000,
    created_at ${key} not null
  )`,

  `create table contractor_companies (
    id ${key} primary key,
    org_id ${key} not null references organizations,
    name text not null,
    name_key ${key} not null,
    contact_phone text,
    dispatch_email text
  )`,
  'create index companies_by_name on contractor_companies (org_id, name_key, id)',

  `create table users (
    id ${key} primary key,
    org_id ${key} references organizations,
    email ${key} not null unique,
    display_name text not null,
    name_key ${key} not null,
    phone text,
    role ${key},
    contractor_company_id ${key} references contractor_companies,
    active boolean not null default true,
    notifications_enabled boolean not null default true,
    push_token text,
    password_hash text,
    mailbox_proven boolean not null default false,
    sign_in_epoch integer not null default 0,
    scope_position bigint not null default 0,
    realert_mailed_at ${key},
    created_at ${key} not null,
    check ((role = 'contractor') = (contractor_company_id is not null))
  )`,
  'create index users_by_name on users (org_id, name_key, id)',
  'create index users_by_role on users (org_id, role)',
  'create index users_by_company on users (contractor_company_id)',

  `create table sessions (
    id ${key} primary key,
    user_id ${key} not null references users,
    sign_in_epoch integer not null,
    token_hash ${key} not null unique,
    previous_hash ${key} unique,
    password_reset_until ${key},
    expires_at ${key} not null
  )`,

  `create table magic_links (
    token_hash ${key} primary key,
    email ${key} not null,
    expires_at ${key} not null
  )`,

  `create table invites (
    id ${key} primary key,
    org_id ${key} not null references organizations,
    email ${key} not null,
    role text not null,
    building_ids json not null,
    contractor_company_id ${key} references contractor_companies,
    code_hash ${key} not null unique,
    expires_at ${key} not null,
    unique (org_id, email)
  )`,

  `create table buildings (
    id ${key} primary key,
    org_id ${key} not null references organizations,
    name text not null,
    name_key ${key} not null,
    address_line text not null,
    notes text,
    contractor_company_id ${key} references contractor_companies,
    owner_user_id ${key} not null references users,
    access_notes text,
    access_hours text,
    site_contact_name text,
    site_contact_phone text
  )`,
  'create index buildings_by_name on buildings (org_id, name_key, id)',
  'create index buildings_by_company on buildings (contractor_company_id, name_key, id)',
  'create index buildings_by_owner on buildings (owner_user_id, id)',

  `create table building_access (
    user_id ${key} not null references users,
    building_id ${key} not null references buildings,
    primary key (user_id, building_id)
  )`,
  'create index access_by_building on building_access (building_id, user_id)',

  `create table roof_areas (
    id ${key} primary key,
    building_id ${key} not null references buildings,
    label text not null,
    name_key ${key} not null,
    roof_system text,
    install_year integer,
    warranty_holder text,
    warranty_ends_on text
  )`,
  'create index roof_areas_by_building on roof_areas (building_id, name_key)',
];
