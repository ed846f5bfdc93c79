import { auditQuery, searchQuery } from '@haulgate/domain/queries';
import { auditEntryReply, pageOf, personReply } from '@haulgate/domain/replies';
import { readAudit, readPeople } from '../services/audit/readAudit';
import { route } from './route';

const duty = 'readAudit';

export const auditRoutes = [
  route(
    {
      call: 'GET /audit',
      summary: 'Read the audit log',
      duty,
      input: auditQuery,
      reply: pageOf(auditEntryReply),
    },
    ({ context, caller, input }) => readAudit(context, caller, input),
  ),
  route(
    {
      call: 'GET /audit/people',
      summary: 'List the people to filter the log by',
      duty,
      input: searchQuery,
      reply: pageOf(personReply),
    },
    ({ context, caller, input }) => readPeople(context, caller, input),
  ),
];
