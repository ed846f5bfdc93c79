import { test as base, expect } from '@playwright/test';
import { fromRoot } from '../../scripts/expo';
import { findChromium } from '../../scripts/findChromium';
import { startBackend } from '../support/backend';
import { createTeam } from '../support/team';
import { asPhone } from './phone';

const atPhoneSize = {
  viewport: { width: 360, height: 780 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  reducedMotion: 'reduce',
};

// Unless a test is about them, the local push's alerts would only lie over what it taps.
const hideLocalAlerts = ':has(> [aria-label^="Alert: "]) { display: none !important }';

function watchForFaults(context, origin, faults) {
  const requireOurs = (url) =>
    url.startsWith('data:') || new URL(url).host === new URL(origin).host || faults.push(url);
  context.on('request', (request) => requireOurs(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => requireOurs(socket.url())));
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => {
    const isRefusedCall = /^(Failed to load resource|WebSocket)/.test(message.text());
    if (message.type() === 'error' && !isRefusedCall) faults.push(message.text());
  });
}

export const test = base.extend({
  // The release test's certificate is self-signed, and a service worker needs it trusted.
  launchOptions: [
    { executablePath: findChromium(), args: ['--ignore-certificate-errors'] },
    { scope: 'worker' },
  ],

  backend: [
    async ({}, provide) => {
      const backend = await startBackend({ webRoot: fromRoot('.test-builds/dev-web') });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  team: async ({ backend }, provide) => provide(await createTeam(backend)),

  /** Any request to another host, and any error in a page, fails the test. */
  faults: async ({}, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  /** Opens the app on a new device, signed in as `user` if there is one. */
  openPhone: async ({ browser, backend, faults }, provide) => {
    const contexts = [];
    await provide(async (user?, path = '/', options = {}) => {
      const { origin = backend.origin, prepare, showsAlerts, ...device } = options;
      const context = await browser.newContext({ ...atPhoneSize, ...device, baseURL: origin });
      contexts.push(context);
      context.setDefaultTimeout(15_000);
      watchForFaults(context, origin, faults);

      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      if (!showsAlerts) await page.addStyleTag({ content: hideLocalAlerts });
      const phone = asPhone(page);
      if (user) {
        await phone.signIn(user);
        await expect(phone.button('Sign in')).toHaveCount(0);
      }
      return Object.assign(phone, { taps: 0 });
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const at = ({ id }) => `/shipments/${id}`;
