import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** With these, Expo's CLI calls no outside host. */
const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const treeShaking = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

export const startExpo = (project: string, args: string[], env: NodeJS.ProcessEnv = {}) =>
  spawn(process.execPath, [cli, ...args], {
    cwd: fromRoot(project),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...offline, ...env },
  });

export async function runExpo(...command: Parameters<typeof startExpo>): Promise<void> {
  const [exitCode] = (await once(startExpo(...command), 'exit')) as [number | null];
  if (exitCode !== 0) throw new Error(`expo ${command[1].join(' ')} failed.`);
}
