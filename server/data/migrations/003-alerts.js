export const createAlerts = ({ key }) => [
  // `request` and `client_id` name the write that caused the event, which is how a repeat is recognized.
  `create table events (
    id ${key} primary key,
    leak_id ${key} not null references leaks,
    position bigint not null,
    type text not null,
    actor_id ${key} references users,
    at ${key} not null,
    recipients json not null,
    message text not null,
    urgent boolean not null,
    details json not null,
    in_timeline boolean not null,
    request ${key},
    client_id ${key}
  )`,
  'create index events_by_leak on events (leak_id, position)',
  `create unique index events_by_request on events (client_id, actor_id, request, leak_id)
    where client_id is not null`,

  `create table notifications (
    user_id ${key} not null,
    position bigint not null,
    event_id ${key} not null,
    leak_id ${key} not null,
    farewell boolean not null,
    read boolean not null default false,
    primary key (user_id, position)
  )`,
  'create index notifications_unread on notifications (user_id, position) where read = false',

  // The outbox. A row is deleted once sent, and its body is written only when it goes out.
  `create table mail (
    id ${key} primary key,
    org_id ${key} not null,
    kind text not null,
    address text not null,
    subject text not null,
    user_id ${key},
    contractor_company_id ${key},
    leak_id ${key},
    position bigint,
    attempts integer not null default 0,
    last_error text,
    created_at ${key} not null,
    next_attempt_at ${key},
    expires_at ${key}
  )`,
  'create index mail_due on mail (next_attempt_at) where next_attempt_at is not null',
  'create index mail_failed on mail (org_id, created_at, id) where last_error is not null',
  `create index mail_realerts on mail (user_id) where kind = 'realert'`,
];
