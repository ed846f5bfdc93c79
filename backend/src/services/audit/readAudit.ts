import type { AuditQuery, SearchQuery } from '@haulgate/domain/queries';
import type { Caller, Context } from '../../core/context';
import { listAudit } from '../../repositories/audit';
import { listPeople } from '../../repositories/users';

export const readAudit = ({ db }: Context, caller: Caller, query: AuditQuery) =>
  listAudit(db, caller, query);

export const readPeople = ({ db }: Context, { orgId }: Caller, query: SearchQuery) =>
  listPeople(db, orgId, query);
