import { Refusal, type RefusalBody } from '@haulgate/domain';
import { services } from '../services/appServices';
import { setOffline } from '../store/connection';
import { Unreachable } from './failures';
import type { Call } from './server';

const isRefusalBody = (body: unknown): body is RefusalBody =>
  typeof body === 'object' && body !== null && 'code' in body;

/** One try at one call. Nothing is ever queued or sent again later. */
export async function send<Reply>(call: Call): Promise<Reply> {
  const { status, body } = await services()
    .server.send(call)
    .catch(() => ({ status: 0, body: undefined }));

  // A proxy's error page or a Wi-Fi login page is no answer from our server.
  const isSuccess = status === 204 || (status === 200 && typeof body === 'object');
  const refusal = !isSuccess && status !== 503 && isRefusalBody(body) ? body : undefined;
  if (!isSuccess && !refusal) setOffline(true);

  if (isSuccess) return body as Reply;
  throw refusal ? new Refusal(refusal.code, refusal.message, refusal) : new Unreachable();
}
