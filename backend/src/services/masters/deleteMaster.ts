import { masterName, Refusal, type MasterKind } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import { deleteMasterRow } from '../../repositories/masters';
import { auditMaster, withMasterLocked } from './masterWrites';
import { readMaster } from './readMasters';

export const deleteMaster = (context: Context, caller: Caller, kind: MasterKind, id: string) =>
  withMasterLocked(context, caller, kind, id, async (tx) => {
    const before = await readMaster(tx, caller, kind, id);
    if (before.inUse) {
      throw new Refusal('in_use', `${masterName(before)} is in use, and can only be deactivated.`);
    }
    await auditMaster(tx, caller, kind, { before });
    await deleteMasterRow(tx.db, caller.orgId, kind, id);
  });
