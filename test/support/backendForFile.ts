import { afterAll, afterEach } from 'vitest';
import { startBackend } from './backend';

/** One backend for the test file that calls this. */
export async function backendForFile() {
  const backend = await startBackend();
  afterEach(() => backend.setClock());
  afterAll(() => backend.stop());
  return backend;
}
