import {
  invalid,
  masterFields,
  masterName,
  Refusal,
  type Facts,
  type MasterKind,
  type Masters,
} from '@haulgate/domain';
import { transact, type Caller, type Context } from '../../core/context';
import { lockAlone, mastersLock } from '../../database/locks';
import {
  findMaster,
  findTwinId,
  lockMaster,
  tableOf,
  type AnyMasterFields,
} from '../../repositories/masters';
import { rememberTerms } from '../../repositories/terms';
import { recordAudit } from '../audit/recordAudit';

type Master = Masters[MasterKind];

/** Runs `work` alone among the organization's master writes, and apart from placements of this record. */
export const withMasterLocked = <Result>(
  context: Context,
  { orgId }: Caller,
  kind: MasterKind,
  id: string,
  work: (tx: Context) => Promise<Result>,
) =>
  transact(context, async (tx) => {
    await lockAlone(tx.db, mastersLock(orgId));
    await lockMaster(tx.db, orgId, kind, id);
    return work(tx);
  });

export const fieldsOf = (kind: MasterKind, record: Master): AnyMasterFields =>
  masterFields[kind].parse(record);

const duplicateMessages = {
  vendor: { name: 'A vendor with this name already exists.' },
  vehicle: { registrationNo: 'A vehicle with this registration number already exists.' },
  driver: { licenceNo: 'A driver with this licence number already exists.' },
};

/** Refuses a twin or an unknown vendor, and files a vehicle's type for suggestions. */
export async function admitMaster(
  { db }: Context,
  { orgId }: Caller,
  kind: MasterKind,
  id: string,
  fields: AnyMasterFields,
) {
  if ('vendorId' in fields && !(await findMaster(db, orgId, 'vendor', fields.vendorId))) {
    throw invalid({ vendorId: 'Choose a vendor.' });
  }
  const existingId = await findTwinId(db, orgId, kind, fields);
  if (existingId && existingId !== id) {
    const messages = duplicateMessages[kind];
    throw new Refusal('duplicate', Object.values(messages).join(), {
      fields: messages,
      existingId,
    });
  }
  if ('type' in fields) await rememberTerms(db, orgId, [['vehicleType', fields.type]]);
}

export function auditMaster(
  tx: Context,
  actor: Caller,
  kind: MasterKind,
  change: { before: Master; after?: Master } | { before?: undefined; after: Master },
) {
  const { before, after } = change;
  const record = before ? (after ?? before) : after;
  const factsOf = (version?: Master): Facts | undefined =>
    version && {
      ...fieldsOf(kind, version),
      ...('vendor' in version && { vendorName: version.vendor.name }),
    };

  const subject = {
    table: tableOf(kind),
    orgId: record.orgId,
    id: record.id,
    name: masterName(record),
  };
  const verb = before && after ? 'changed' : before ? 'deleted' : 'added';
  return recordAudit(tx, subject, {
    actor,
    action: `${kind}_${verb}`,
    before: factsOf(before),
    after: factsOf(after),
  });
}
