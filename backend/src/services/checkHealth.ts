import type { Context } from '../core/context';
import { ping } from '../database/connect';

export async function checkHealth({ db }: Context) {
  await ping(db);
  return { status: 'ok' } as const;
}
