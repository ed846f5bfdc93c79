import { Refusal, type MasterKind } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import { newId } from '../../core/keys';
import { hasAuditEntries } from '../../repositories/audit';
import {
  findMaster,
  insertMaster,
  tableOf,
  type AnyMasterFields,
} from '../../repositories/masters';
import { requireRepeat } from '../requireRepeat';
import { admitMaster, auditMaster, fieldsOf, withMasterLocked } from './masterWrites';
import { readMaster } from './readMasters';

export const addMaster = (
  context: Context,
  caller: Caller,
  kind: MasterKind,
  { id = newId(), ...fields }: AnyMasterFields & { id?: string },
) =>
  withMasterLocked(context, caller, kind, id, async (tx) => {
    const { orgId } = caller;
    const saved = await findMaster(tx.db, orgId, kind, id);
    if (saved) {
      requireRepeat(fieldsOf(kind, saved), fields, kind);
      return saved;
    }
    if (await hasAuditEntries(tx.db, { table: tableOf(kind), orgId, id })) {
      throw new Refusal('already_saved', `This ${kind} was already saved, and then deleted.`);
    }

    await admitMaster(tx, caller, kind, id, fields);
    await insertMaster(tx.db, orgId, kind, id, fields);
    const after = await readMaster(tx, caller, kind, id);
    await auditMaster(tx, caller, kind, { after });
    return after;
  });
