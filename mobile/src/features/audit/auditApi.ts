import type { AuditAction, AuditEntry, Page, Person } from '@haulgate/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { listQuery } from '../../api/queryClient';

export interface AuditFilter {
  shipmentId?: string;
  person?: Person;
  action?: AuditAction;
  /** Either may be empty. */
  days?: { from: string; to: string };
}

/** Entries show in the device's time zone, so the days are sent as the device's too. */
export function auditQuery({ shipmentId, person, action, days }: AuditFilter) {
  const from = days?.from ? parseISO(days.from).toISOString() : undefined;
  const to = days?.to ? endOfDay(parseISO(days.to)).toISOString() : undefined;
  return listQuery<Page<AuditEntry>>({
    topic: ['audit'],
    path: '/audit',
    query: { shipmentId, actorId: person?.id, action, from, to },
  });
}

export const peopleQuery = (q: string | undefined) =>
  listQuery<Page<Person>>({ topic: ['users'], path: '/audit/people', query: { q } });
