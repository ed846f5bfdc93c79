import type {
  AuditAction,
  Concern,
  EventDetails,
  Facts,
  MasterFields,
  Placement,
  Role,
  Shipment,
  Snapshot,
  TimelineEvent,
  UserNotification,
} from '@haulgate/domain';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface Owned {
  orgId: string;
  id: string;
}

/** A row whose changes are audited keeps the signed head of its chain of entries. */
interface Audited {
  auditSeq: Generated<number>;
  auditHead: Buffer | null;
}

interface Searchable {
  searchText: string;
  sortKey: GeneratedAlways<string>;
}

interface MasterColumns extends Owned, Audited, Searchable {
  everPlaced: Generated<boolean>;
  identityKey: string;
}

export type TermKind = 'place' | 'vehicleType' | 'plate';

export const auditedTables = [
  'organizations',
  'users',
  'vendors',
  'vehicles',
  'drivers',
  'shipments',
] as const;
export type AuditedTable = (typeof auditedTables)[number];

export interface Tables {
  organizations: Audited & {
    id: string;
    orgId: GeneratedAlways<string>;
    name: string;
    timeZone: string;
    currency: string;
    lastShipmentNumber: Generated<number>;
    createdAt: string;
  };
  users: Owned &
    Audited &
    Searchable & {
      authSubject: Generated<string>;
      name: string;
      email: string;
      role: Role;
      active: boolean;
      passwordHash: string | null;
      createdAt: string;
    };
  invitations: {
    orgId: string;
    userId: string;
    codeHash: Buffer;
    issuedBy: string | null;
    expiresAt: string;
  };
  sessions: Owned & {
    userId: string;
    pushToken: string | null;
    lastRefreshHash: Buffer | null;
    createdAt: string;
    expiresAt: string;
  };
  tokenPairs: {
    accessHash: Buffer;
    refreshHash: Buffer;
    parentHash: Buffer | null;
    orgId: string;
    sessionId: string;
    accessExpiresAt: string;
  };
  vendors: MasterColumns & MasterFields['vendor'];
  vehicles: MasterColumns &
    MasterFields['vehicle'] & { typeTerm: string; lastDriverId: string | null };
  drivers: MasterColumns & MasterFields['driver'];
  terms: Owned & { kind: TermKind; name: string; searchText: string; uses: Generated<number> };
  shipments: Omit<Shipment, 'version' | 'openConcernCount'> &
    Audited & {
      number: number;
      version: Generated<number>;
      openConcernCount: Generated<number>;
      originTerm: string;
      destinationTerm: string;
      vehicleId: string | null;
      driverId: string | null;
      plateTerm: string | null;
      summary: Shipment | null;
      statusAt: string;
      updatedAt: string;
    };
  placements: Owned & Placement & { lane: string; typeTerm: string };
  concerns: Owned & Omit<Concern, 'raisedByName' | 'assigneeName'>;
  concernComments: Owned & { concernId: string; authorId: string; body: string; createdAt: string };
  snapshots: Owned & Omit<Snapshot, 'previousData'> & { seq: number };
  timelineEvents: Owned &
    TimelineEvent & { shipmentId: string; seq: number; details: EventDetails };
  auditEntries: Owned & {
    subjectTable: AuditedTable;
    subjectId: string;
    seq: number;
    subjectName: string;
    actorId: string | null;
    actorName: string | null;
    action: AuditAction;
    before: Facts | null;
    after: Facts | null;
    at: string;
    hash: Buffer;
  };
  notifications: Owned & UserNotification & { undeliveredTo: string[] };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
