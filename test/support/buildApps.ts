import { loadEnvironment } from '@haulgate/backend/core/settings';
import { exitWith } from '@haulgate/backend/core/exitWith';
import { askServer } from '../../dev/server/databases';
import { fromRoot, runExpo } from '../../scripts/expo';
import { findChromium } from '../../scripts/findChromium';

async function buildApps() {
  // Better heard now than after minutes of building.
  loadEnvironment();
  findChromium();
  await askServer('select');

  await runExpo('dev', [
    'export',
    '--platform',
    'web',
    '--output-dir',
    fromRoot('.test-builds/dev-web'),
  ]);
  const phones = [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    fromRoot('.test-builds/phones'),
  ];
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo('mobile', ['export', ...phones, ...bytecode], {
    PUBLIC_URL: 'https://haulgate.example',
  });
}

await buildApps().catch(exitWith);
