import { cp, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { demoOrganizations, demoPassword } from '../../dev/server/demoLogins';
import { devAuditKey } from '../../dev/server/devBackend';
import { fromRoot, runExpo } from '../../scripts/expo';
import { standInPassword } from '../stand-ins/fakeSignIn';
import { password } from '../support/team';

async function codeIn(folder) {
  const names = (await readdir(fromRoot(folder), { recursive: true })).filter((name) =>
    /\.(m?js|hbc|html|map)$/.test(name),
  );
  return (
    await Promise.all(names.map((name) => readFile(join(fromRoot(folder), name), 'latin1')))
  ).join();
}

const devOnly = [
  ...[demoPassword, devAuditKey, password, standInPassword, 'local-push-token', 'stand-in'],
  ...demoOrganizations.flatMap(({ logins }) => logins.map(({ email }) => email)),
];

test.each([
  'backend/dist/server',
  'backend/dist/web',
  '.test-builds/phones/_expo/static/js/ios',
  '.test-builds/phones/_expo/static/js/android',
])('%s holds the product, and no test login or stand-in', async (folder) => {
  const code = await codeIn(folder);
  expect(code.includes('Shipment was updated, refreshing')).toBe(true);
  expect(devOnly.filter((text) => code.includes(text))).toEqual([]);
});

test('the same search finds the local push in the dev build', async () => {
  const code = await codeIn('.test-builds/dev-web');
  expect(devOnly.filter((text) => code.includes(text))).toEqual(['local-push-token']);
});

test('the native projects are named, locked down, and ask for nothing unused', async () => {
  const project = '.test-builds/prebuild';
  onTestFinished(() => rm(fromRoot(project), { recursive: true, force: true }));
  for (const part of ['app.config.ts', 'package.json', 'assets']) {
    await cp(fromRoot(`mobile/${part}`), fromRoot(`${project}/${part}`), { recursive: true });
  }
  await runExpo(project, ['prebuild', '--no-install'], {
    PUBLIC_URL: 'https://haulgate.example',
    EXPO_NO_GIT_STATUS: '1',
  });
  const read = async (path) =>
    (await readFile(fromRoot(`${project}/${path}`), 'utf8')).replace(/>\s+</g, '><');

  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="([^"]+)"([^>]*)>/g)];
  expect(
    permissions.filter(([, , rest]) => !rest.includes('"remove"')).map(([, name]) => name),
  ).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  for (const setting of [
    'allowBackup="false"',
    'usesCleartextTraffic="false"',
    'scheme="haulgate"',
  ])
    expect(manifest).toContain(`android:${setting}`);
  expect(await read('android/app/build.gradle')).toContain("applicationId 'app.haulgate'");
  expect(await readdir(fromRoot(`${project}/android/app/src/main/res/mipmap-xxxhdpi`))).toContain(
    'ic_launcher_foreground.webp',
  );

  const plist = await read('ios/Haulgate/Info.plist');
  expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(plist).toContain('<string>haulgate</string>');
  expect(plist).toContain('<string>processing</string>');
  expect(plist).not.toMatch(/UsageDescription|remote-notification/);
  expect(await read('ios/Haulgate/Haulgate.entitlements')).not.toContain('aps-environment');
});
