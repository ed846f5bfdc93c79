export const history = `
create table snapshots (
  org_id uuid not null,
  id uuid not null,
  shipment_id uuid not null,
  seq integer not null,
  trigger text not null,
  data json not null,
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  unique (org_id, shipment_id, seq),
  foreign key (org_id, shipment_id) references shipments
);

create table timeline_events (
  org_id uuid not null,
  shipment_id uuid not null,
  seq integer not null,
  id uuid not null,
  kind text not null,
  at timestamptz(3) not null,
  actor_id uuid not null,
  actor_name text not null,
  snapshot_id uuid,
  concern_id uuid,
  details json not null,
  primary key (org_id, shipment_id, seq),
  foreign key (org_id, shipment_id) references shipments,
  foreign key (org_id, actor_id) references users,
  foreign key (org_id, snapshot_id) references snapshots,
  foreign key (org_id, concern_id) references concerns
);

create table audit_entries (
  org_id uuid not null references organizations,
  subject_table text not null check (subject_table in (
    'organizations', 'users', 'vendors', 'vehicles', 'drivers', 'shipments'
  )),
  subject_id uuid not null,
  seq integer not null,
  id uuid not null,
  subject_name text not null,
  actor_id uuid,
  actor_name text,
  action text not null,
  before json,
  after json,
  at timestamptz(3) not null,
  hash bytea not null,
  primary key (org_id, subject_table, subject_id, seq),
  foreign key (org_id, actor_id) references users
);
create index audit_by_time on audit_entries (org_id, at, id);
create index audit_by_actor on audit_entries (org_id, actor_id, at, id);
create index audit_by_action on audit_entries (org_id, action, at, id);
create index audit_by_actor_and_action on audit_entries (org_id, actor_id, action, at, id);

create function refuse_change() returns trigger language plpgsql
  as $$ begin raise exception '% is append-only', tg_table_name; end $$;

create trigger append_only before update or delete or truncate on audit_entries
  for each statement execute function refuse_change();
create trigger append_only before update or delete or truncate on snapshots
  for each statement execute function refuse_change();
create trigger append_only before update or delete or truncate on timeline_events
  for each statement execute function refuse_change();

create table notifications (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  shipment_id uuid not null,
  kind text not null check (kind in ('assignment', 'lifecycle', 'concern')),
  title text not null,
  body text not null,
  read boolean not null,
  created_at timestamptz(3) not null,
  -- The outbox: sessions whose device has not confirmed this row.
  undelivered_to uuid[] not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, shipment_id) references shipments
);
create index notifications_by_user on notifications (org_id, user_id, created_at, id);
create index notifications_unread on notifications (org_id, user_id) where not read;
create index notifications_outbox on notifications (org_id, user_id, created_at, id)
  where undelivered_to <> '{}';
`;
