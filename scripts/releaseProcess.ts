import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { generate } from 'selfsigned';
import { fromRoot } from './expo';

// For tests and the benchmark, which run the built backend as an operator would.

const nodeFlags =
  readFileSync(fromRoot('package.json'), 'utf8').match(/--max-old-space-size=\d+/) ?? [];

export async function localCertificate() {
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const folder = await mkdtemp(join(tmpdir(), 'haulgate-'));
  const settings = {
    TLS_CERT_FILE: join(folder, 'cert.pem'),
    TLS_KEY_FILE: join(folder, 'key.pem'),
  };
  await writeFile(settings.TLS_CERT_FILE, pems.cert);
  await writeFile(settings.TLS_KEY_FILE, pems.private);
  return { pem: pems.cert, settings };
}

/** Answers once it listens, or fails with what it printed. `onLog` gets its standard output. */
export async function startRelease(settings: NodeJS.ProcessEnv, onLog?: (text: string) => void) {
  const port = Number(settings.PORT ?? (await getPort()));
  const env = { PORT: String(port), PUBLIC_URL: `https://localhost:${port}`, ...settings };
  // Started away from the repository, so that no .env of the developer's is read.
  const child = spawn(process.execPath, [...nodeFlags, fromRoot('backend/dist/server/main.mjs')], {
    env,
    cwd: fromRoot('backend/dist'),
  });
  const exited = once(child, 'close') as Promise<[number | null]>;
  let complaints = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (complaints += text));
  child.stdout.setEncoding('utf8').on('data', (text: string) => onLog?.(text));

  const hasStarted = await Promise.race([
    once(child.stdout, 'data').then(() => true),
    exited.then(() => false),
  ]);
  if (!hasStarted) throw new Error(complaints.trim());

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }
  return { port, pid: child.pid, stop };
}
