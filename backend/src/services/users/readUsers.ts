import { found } from '@haulgate/domain';
import type { SearchQuery } from '@haulgate/domain/queries';
import type { Caller, Context } from '../../core/context';
import { findUser, listUsers } from '../../repositories/users';

export const readUsers = ({ db }: Context, { orgId }: Caller, query: SearchQuery) =>
  listUsers(db, orgId, query);

export const readUser = async ({ db }: Context, { orgId }: { orgId: string }, id: string) =>
  found(await findUser(db, orgId, id), 'user');
