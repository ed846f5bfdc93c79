import { dayIn, requestProblems, requireNoProblems, type RequestFields } from '@haulgate/domain';
import type { Caller, Context } from '../../core/context';
import { phraseTerm } from '../../core/keys';
import { rememberTerms } from '../../repositories/terms';

/** Checks a request, files its words for search and suggestions, and answers its columns. */
export async function admitRequest(
  tx: Context,
  caller: Caller,
  request: RequestFields,
  saved?: RequestFields,
) {
  requireNoProblems(requestProblems(request, dayIn(caller.timeZone, tx.now()), saved));
  const { origin, destination, vehicleType } = request;
  await rememberTerms(tx.db, caller.orgId, [
    ['place', origin],
    ['place', destination],
    ['vehicleType', vehicleType],
  ]);
  return { ...request, originTerm: phraseTerm(origin), destinationTerm: phraseTerm(destination) };
}
