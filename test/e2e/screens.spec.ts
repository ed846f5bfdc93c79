import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { aConcern, act, addCrew, aPlacement, shipmentIn } from '../support/freight';
import { at, test } from './fixtures';

const wcag = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Text that leaves the screen sideways, outside a strip that is meant to scroll. */
function spilledText() {
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('div[dir=auto]:not([inert] *, [aria-hidden=true] *)')]
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text))
    .map((text) => text.textContent);
}

async function furnish(team, stretch) {
  const crew = await addCrew(team.admin, {
    vendorName: stretch('Sample Roadlines'),
    driver: { name: stretch('Sample Driver') },
  });
  await addCrew(team.admin, { vehicle: { capacityKg: 9000 } });
  const request = {
    origin: stretch('Pune'),
    material: stretch('Steel coils'),
    notes: stretch('Keep dry'),
  };
  const received = await shipmentIn(team, 'received', { crew, request });
  const edited = await team.dispatcher.put(
    `${at(received)}/placement`,
    aPlacement(crew, { version: received.version, rateAmount: 2300, reason: 'rate_change' }),
  );
  const concern = await act(team.bu, edited, 'concerns', {
    ...aConcern,
    description: stretch(aConcern.description),
  });
  await team.cmu.post(`/concerns/${concern.id}/comments`, { body: stretch('Calling the vendor') });
  await shipmentIn(team, 'acknowledged', { request });
  await shipmentIn(team, 'requested', { request });
  await team.admin.patch(`/users/${team.bu.id}`, { name: stretch('Test bu') });
}

// Each stop is a name, and the taps that lead to it from the stop before.
const tours = {
  nobody: [['sign-in'], ['sign-in-errors', 'Sign in'], ['invitation', 'I have an invitation code']],
  dispatcher: [
    ['list'],
    ['request-errors', 'New request', 'Send request'],
    ['list-empty', 'Back', 'Escalated'],
    ['shipment', 'With concerns', /^SR-000001/],
    ['milestone', 'Mark loaded'],
    ['raise-concern', 'Dismiss', 'Raise concern'],
    ['call', 'Dismiss', 'Call driver or vendor'],
    ['snapshot', 'Dismiss', /^Placement changed/],
    ['timeline', 'Back'],
    ['concern', /^Concern: delay/],
    ['resolve', 'Resolve'],
    ['review', 'Dismiss', 'Back', 'Edit placement', 'Per trip', 'Review changes'],
    ['notifications', 'Dismiss', 'Back', 'Back', /^Notifications/],
    ['cancel', /^Acknowledged: SR-000002/, 'Cancel request'],
    ['placement-errors', 'Dismiss', 'Create placement', 'Go live'],
    ['vehicle-picker', /^Vehicle/],
    ['vehicle-form', 'Add a new vehicle'],
    ['vendor-picker', /^Vendor:/],
    ['currency', 'Dismiss', 'Dismiss', 'Dismiss', 'Currency: INR'],
    ['placement', 'Dismiss', /Use$/],
    ['warnings', 'Go live'],
  ],
  admin: [
    ['menu', 'Menu'],
    ['profile', /^Profile/],
    ['password', 'Change password'],
    ['masters', 'Dismiss', 'Back', /^Masters/],
    ['vendor', /^Sample Roadlines/],
    ['driver', 'Drivers', /^Sample Driver/],
    ['users', 'Back', 'Back', 'Back', /^Users/],
    ['invite', 'Invite user'],
    ['user', 'Dismiss', /^Test bu/],
    ['invitation-link', 'Issue a new invitation'],
    ['audit', 'Done', 'Back', 'Back', /^Audit log/, /raised SR-000003/],
    ['audit-dates', 'Dates'],
    ['audit-shipment', 'Dismiss', 'Shipment'],
  ],
};

const asIs = (text) => text;
const toTheLimit = (text) =>
  `${text} ${'Thiruvananthapuram'.repeat(3)} ${'औद्योगिक क्षेत्र and more words '.repeat(20)}`
    .slice(0, 499)
    .trim();

for (const [look, { width, colorScheme, textScale = 1, stretch = asIs }] of Object.entries({
  '390-light': { width: 390, colorScheme: 'light' },
  '1280-dark': { width: 1280, colorScheme: 'dark' },
  '320-dark-long': { width: 320, colorScheme: 'dark', stretch: toTheLimit },
  '320-light-200': { width: 320, colorScheme: 'light', textScale: 2 },
})) {
  for (const [role, stops] of Object.entries(tours)) {
    test(`the screens of ${role} pass axe and spill no text at ${look}`, async ({
      team,
      openPhone,
    }) => {
      test.slow();
      await furnish(team, stretch);
      const phone = await openPhone(team[role], '/', {
        viewport: { width, height: 780 },
        colorScheme,
      });
      const { page } = phone;
      await page.addStyleTag({ content: `html { font-size: ${textScale * 100}% }` });

      for (const [stop, ...taps] of stops) {
        await phone.tap(...taps);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(wcag)
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            stop,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(spilledText), stop).toEqual([]);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}/${stop}.png` });
      }
    });
  }
}
