export const accounts = `
create extension if not exists pg_trgm;

create domain short_text as text check (char_length(value) between 1 and 500);
create domain currency_code as text check (value ~ '^[A-Z]{3}$');

create function iso(moment timestamptz) returns text language sql stable parallel safe
  as $$ select to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

create table organizations (
  id uuid primary key,
  org_id uuid not null generated always as (id) stored,
  name short_text not null,
  time_zone text not null,
  currency currency_code not null,
  last_shipment_number integer not null default 0,
  created_at timestamptz(3) not null,
  audit_seq integer not null default 0,
  audit_head bytea
);

create table users (
  org_id uuid not null references organizations,
  id uuid not null,
  auth_subject uuid not null unique default gen_random_uuid(),
  name short_text not null,
  email text not null check (email = lower(email)),
  role text not null check (role in ('bu', 'dispatcher', 'cmu', 'admin')),
  active boolean not null,
  password_hash text,
  search_text text not null,
  sort_key text collate "C" not null generated always as (left(search_text, 100)) stored,
  created_at timestamptz(3) not null,
  audit_seq integer not null default 0,
  audit_head bytea,
  primary key (org_id, id),
  unique (email, org_id)
);
create unique index users_active_email on users (email) where active;
create index users_by_name on users (org_id, sort_key, id);

create table invitations (
  org_id uuid not null,
  user_id uuid not null,
  code_hash bytea not null unique,
  issued_by uuid,
  expires_at timestamptz(3) not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, issued_by) references users
);

create table sessions (
  org_id uuid not null,
  id uuid not null unique,
  user_id uuid not null,
  push_token short_text,
  last_refresh_hash bytea,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users
);
create index sessions_by_user on sessions (org_id, user_id);

create table token_pairs (
  access_hash bytea primary key,
  refresh_hash bytea not null unique,
  parent_hash bytea,
  org_id uuid not null,
  session_id uuid not null,
  access_expires_at timestamptz(3) not null,
  foreign key (org_id, session_id) references sessions on delete cascade
);
create index token_pairs_by_session on token_pairs (org_id, session_id);

-- In the shape that rate-limiter-flexible reads. A failed attempt belongs to no organization.
create table failed_attempts (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
