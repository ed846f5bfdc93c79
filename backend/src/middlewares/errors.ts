import { Refusal } from '@haulgate/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseAway } from '../database/pool';

function refusalFor(error: FastifyError | Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseAway) {
    return new Refusal('unavailable', 'Haulgate cannot reach its database. Try again in a moment.');
  }
  const status = ('statusCode' in error && error.statusCode) || 500;
  if (status === 413) return new Refusal('too_large', 'The request is over the limit of 64 kB.');
  if (status < 500)
    return new Refusal('malformed_request', `The request cannot be read: ${error.message}`);
  return new Refusal('internal', 'Something went wrong on the server.');
}

export function sendError(
  error: FastifyError | Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  // The stack alone: a database error's other fields quote the row, password hash and all.
  if (refusal.status >= 500) request.log.error({ stack: error.stack }, 'request failed');
  void reply.status(refusal.status).header('cache-control', 'no-store').send(refusal.body);
}
