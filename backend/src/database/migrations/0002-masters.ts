const sharedColumns = `
  org_id uuid not null references organizations,
  id uuid not null,
  active boolean not null,
  ever_placed boolean not null default false,
  identity_key uuid not null,
  search_text text not null,
  sort_key text collate "C" not null generated always as (left(search_text, 100)) stored,
  audit_seq integer not null default 0,
  audit_head bytea,
  primary key (org_id, id),
  unique (org_id, identity_key)`;

export const masters = `
create table vendors (${sharedColumns},
  name short_text not null,
  contact_phone short_text not null
);
create index vendors_by_name on vendors (org_id, sort_key, id);
create index vendors_search on vendors using gin (search_text gin_trgm_ops);

create table drivers (${sharedColumns},
  vendor_id uuid not null,
  name short_text not null,
  phone short_text not null,
  licence_no short_text not null,
  foreign key (org_id, vendor_id) references vendors
);
create index drivers_by_name on drivers (org_id, sort_key, id);
create index drivers_by_vendor on drivers (org_id, vendor_id, sort_key, id);
create index drivers_search on drivers using gin (search_text gin_trgm_ops);

create table vehicles (${sharedColumns},
  vendor_id uuid not null,
  registration_no short_text not null,
  type short_text not null,
  type_term uuid not null,
  capacity_kg numeric(8, 2) not null check (capacity_kg between 1 and 100000),
  last_driver_id uuid,
  foreign key (org_id, vendor_id) references vendors,
  foreign key (org_id, last_driver_id) references drivers
);
create index vehicles_by_plate on vehicles (org_id, sort_key, id);
create index vehicles_by_vendor on vehicles (org_id, vendor_id, sort_key, id);
create index vehicles_by_type on vehicles (org_id, type_term, sort_key, id);
create index vehicles_search on vehicles using gin (search_text gin_trgm_ops);
`;
