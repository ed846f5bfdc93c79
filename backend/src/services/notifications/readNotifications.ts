import type { PageQuery } from '@haulgate/domain/queries';
import type { Caller, Context } from '../../core/context';
import { listNotifications } from '../../repositories/notifications';

export const readNotifications = ({ db }: Context, caller: Caller, query: PageQuery) =>
  listNotifications(db, caller, query);
