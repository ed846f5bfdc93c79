import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { loadEnvironment, SetupError } from '@haulgate/backend/core/settings';
import { exitWith } from '@haulgate/backend/core/exitWith';
import getPort from 'get-port';
import { startExpo } from '../../scripts/expo';
import { openDemoDatabase } from './demoDatabase';
import { demoOrganizations, demoPassword } from './demoLogins';
import { startDevBackend } from './devBackend';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lan) throw new SetupError('--lan needs a network, and this machine is on none.');
  return lan.address;
}

function printWelcome(addresses: string[]): void {
  console.log(`\nHaulgate is at ${addresses.join('\n            and ')}\n`);
  for (const { name, logins } of demoOrganizations) {
    console.log(
      `${name}\n${logins.map(({ role, email }) => `  ${role.padEnd(12)}${email}`).join('\n')}`,
    );
  }
  console.log(`The password is ${demoPassword}\n\nCtrl-C stops everything.\n`);
}

async function start(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  loadEnvironment();
  const databaseUrl = await openDemoDatabase();
  const [apiPort, appPort] = [await getPort({ port: 4000 }), await getPort({ port: 8081 })];
  const hosts = lan ? [lanAddress(), 'localhost'] : ['localhost', '127.0.0.1'];
  const appOrigins = hosts.map((host) => `http://${host}:${appPort}`);
  const backend = await startDevBackend({
    databaseUrl,
    appOrigins,
    port: apiPort,
    host: lan ? '0.0.0.0' : 'localhost',
  });

  const expo = startExpo(
    'dev',
    ['start', '--port', String(appPort), lan ? '--lan' : '--localhost'],
    { EXPO_PUBLIC_API_PORT: String(apiPort) },
  );
  printWelcome(
    lan
      ? [...appOrigins, `exp://${hosts[0]}:${appPort} in Expo Go on Android`]
      : appOrigins.slice(0, 1),
  );

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await backend.stop();
  process.exitCode = exitCode ?? 0;
}

await start().catch(exitWith);
