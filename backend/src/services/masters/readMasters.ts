import { found, type MasterKind } from '@haulgate/domain';
import type { MasterQuery } from '@haulgate/domain/queries';
import type { Caller, Context } from '../../core/context';
import { findMaster, listMasters } from '../../repositories/masters';

export const readMasters = (
  { db }: Context,
  { orgId }: Caller,
  kind: MasterKind,
  query: MasterQuery,
) => listMasters(db, orgId, kind, query);

export const readMaster = async (
  { db }: Context,
  { orgId }: Caller,
  kind: MasterKind,
  id: string,
) => found(await findMaster(db, orgId, kind, id), kind);
