import { changedFields, isHeld, masterName, Refusal, type MasterKind } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import { updateMaster, type AnyMasterFields } from '../../repositories/masters';
import { admitMaster, auditMaster, fieldsOf, withMasterLocked } from './masterWrites';
import { readMaster } from './readMasters';

export const changeMaster = (
  context: Context,
  caller: Caller,
  kind: MasterKind,
  id: string,
  edits: Partial<AnyMasterFields>,
) =>
  withMasterLocked(context, caller, kind, id, async (tx) => {
    const before = await readMaster(tx, caller, kind, id);
    const saved = fieldsOf(kind, before);
    const fields = Object.assign({ ...saved }, edits);
    const changed: string[] = changedFields(saved, fields);
    if (changed.length === 0) return before;

    await admitMaster(tx, caller, kind, id, fields);
    const engagement = 'engagement' in before ? before.engagement : null;
    if (changed.includes('vendorId') && engagement && isHeld(engagement)) {
      throw new Refusal(
        'in_use',
        `${masterName(before)} is on ${engagement.reference}, and cannot move to another vendor until that is dispatched.`,
      );
    }

    await updateMaster(tx.db, caller.orgId, kind, id, fields);
    const after = await readMaster(tx, caller, kind, id);
    await auditMaster(tx, caller, kind, { before, after });
    return after;
  });
