export const shipments = `
-- Each place, vehicle type and plate in use, once. Search and suggestions start from here.
create table terms (
  org_id uuid not null references organizations,
  kind text not null check (kind in ('place', 'vehicleType', 'plate')),
  id uuid not null,
  name short_text not null,
  search_text text not null,
  uses integer not null default 1,
  primary key (org_id, kind, id)
);
create index terms_search on terms using gin (search_text gin_trgm_ops);

create table shipments (
  org_id uuid not null references organizations,
  id uuid not null,
  number integer not null check (number > 0),
  reference text not null check (ltrim(reference, 'SR-0') = number::text),
  status text not null check (status in (
    'requested', 'acknowledged', 'placed', 'received', 'loaded', 'dispatched', 'closed', 'cancelled'
  )),
  origin short_text not null,
  destination short_text not null,
  material short_text not null,
  weight_kg numeric(8, 2) not null check (weight_kg between 1 and 100000),
  vehicle_type short_text not null,
  required_date date not null,
  notes short_text,
  created_by uuid not null,
  dispatcher_id uuid,
  origin_term uuid not null,
  destination_term uuid not null check (destination_term <> origin_term),
  -- Copied from the placement, so that lists, search and "is it free?" need no join.
  vehicle_id uuid,
  driver_id uuid,
  registration_no text,
  plate_term uuid,
  created_at timestamptz(3) not null,
  status_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  acknowledged_at timestamptz(3) check (acknowledged_at >= created_at),
  received_at timestamptz(3) check (received_at >= acknowledged_at),
  loaded_at timestamptz(3) check (loaded_at >= received_at),
  dispatched_at timestamptz(3) check (dispatched_at >= loaded_at),
  closed_at timestamptz(3) check (closed_at >= dispatched_at),
  open_concern_count integer not null default 0 check (open_concern_count >= 0),
  version integer not null default 0,
  -- The row as a list shows it. Writing it once costs far less than building it for every read.
  summary json,
  audit_seq integer not null default 0,
  audit_head bytea,
  primary key (org_id, id),
  unique (org_id, number),
  foreign key (org_id, created_by) references users,
  foreign key (org_id, dispatcher_id) references users,
  constraint steps_match_status check (
    (status = 'cancelled' or (acknowledged_at is null) = (status = 'requested'))
    and (vehicle_id is null) = (status in ('requested', 'acknowledged', 'cancelled'))
    and (received_at is not null) = (status in ('received', 'loaded', 'dispatched', 'closed'))
    and (loaded_at is not null) = (status in ('loaded', 'dispatched', 'closed'))
    and (dispatched_at is not null) = (status in ('dispatched', 'closed'))
    and (closed_at is not null) = (status = 'closed')
  )
);
create index shipments_due on shipments (org_id, status, required_date, number)
  where status in ('requested', 'acknowledged', 'placed', 'received', 'loaded');
create index shipments_latest on shipments (org_id, status, status_at, number);
create index shipments_by_creator on shipments (org_id, created_by, status, status_at, number);
create index shipments_by_dispatcher on shipments (org_id, dispatcher_id, status, status_at, number);
create index shipments_with_concerns on shipments (org_id, number) where open_concern_count > 0;
create index shipments_by_origin on shipments (org_id, origin_term, number);
create index shipments_by_destination on shipments (org_id, destination_term, number);
create index shipments_by_plate on shipments (org_id, plate_term, number);
create index shipments_by_reference on shipments using gin (substr(reference, 4) gin_trgm_ops);
create index shipments_engaging_vehicle on shipments (org_id, vehicle_id, status)
  where status in ('placed', 'received', 'loaded', 'dispatched');
create index shipments_engaging_driver on shipments (org_id, driver_id, status)
  where status in ('placed', 'received', 'loaded', 'dispatched');

create table placements (
  org_id uuid not null,
  shipment_id uuid not null,
  id uuid not null,
  vendor_id uuid not null,
  vendor_name short_text not null,
  vendor_phone short_text not null,
  vehicle_id uuid not null,
  registration_no short_text not null,
  driver_id uuid not null,
  driver_name short_text not null,
  driver_phone short_text not null,
  driver_licence_no short_text not null,
  rate_amount numeric(14, 2) not null check (rate_amount > 0),
  rate_basis text not null check (rate_basis in ('trip', 'ton', 'km')),
  currency currency_code not null,
  distance_km numeric(7, 2) check (distance_km > 0),
  total numeric(16, 2),
  lane uuid not null,
  type_term uuid not null,
  live_at timestamptz(3) not null,
  created_by uuid not null,
  primary key (org_id, shipment_id),
  foreign key (org_id, shipment_id) references shipments,
  foreign key (org_id, vendor_id) references vendors,
  foreign key (org_id, vehicle_id) references vehicles,
  foreign key (org_id, driver_id) references drivers,
  foreign key (org_id, created_by) references users
);
create index placements_by_lane on placements (org_id, lane, live_at);
create index placements_by_lane_and_type on placements (org_id, lane, type_term, live_at);
-- Deleting a master record checks these foreign keys.
create index placements_by_vendor on placements (org_id, vendor_id);
create index placements_by_vehicle on placements (org_id, vehicle_id);
create index placements_by_driver on placements (org_id, driver_id);

create table concerns (
  org_id uuid not null,
  id uuid not null,
  shipment_id uuid not null,
  category text not null check (category in ('delay', 'damage', 'documentation', 'rate', 'other')),
  severity text not null check (severity in ('low', 'medium', 'high')),
  description short_text not null,
  state text not null check (state in ('open', 'escalated', 'resolved')),
  raised_by uuid not null,
  raised_at timestamptz(3) not null,
  assignee_id uuid,
  escalated_at timestamptz(3) check (state <> 'escalated' or escalated_at is not null),
  resolved_at timestamptz(3) check ((state = 'resolved') = (resolved_at is not null)),
  resolution_note short_text check ((state = 'resolved') = (resolution_note is not null)),
  primary key (org_id, id),
  foreign key (org_id, shipment_id) references shipments,
  foreign key (org_id, raised_by) references users,
  foreign key (org_id, assignee_id) references users
);
create index concerns_by_shipment on concerns (org_id, shipment_id);
create index concerns_held on concerns (org_id, assignee_id, state) where state <> 'resolved';

create table concern_comments (
  org_id uuid not null,
  id uuid not null,
  concern_id uuid not null,
  author_id uuid not null,
  body short_text not null,
  created_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, concern_id) references concerns,
  foreign key (org_id, author_id) references users
);
create index comments_by_concern on concern_comments (org_id, concern_id, created_at);
`;
