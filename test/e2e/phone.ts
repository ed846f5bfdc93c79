import { expect } from '@playwright/test';
import { password } from '../support/team';

/** A page, with the few things that a thumb can do on it. Controls are found as a screen reader finds them. */
export function asPhone(page) {
  const named = (name) => ({ name, exact: typeof name === 'string' });
  // Screens under the top one stay in the page, hidden or inert.
  const onTop = page.locator(':not([inert] *)');
  let [lastMiddle, lastTapAt] = [0, 0];
  const phone = {
    page,
    taps: 0,
    button: (name) => page.getByRole('button', named(name)),
    field: (name) => page.getByLabel(name, { exact: true }).and(onTop),
    text: (words) => page.getByText(words, named(words)).and(onTop).filter({ visible: true }),
    sees: (words) => expect(phone.text(words).first()).toBeVisible(),
    seesNo: (words) => expect(phone.text(words)).toHaveCount(0),
    tab: (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click(),
    async tap(...names) {
      for (const name of names) {
        const { x, width } = await phone.button(name).boundingBox();
        const middle = x + width / 2;
        // The app takes two quick taps on one spot for a double tap.
        if (Math.abs(middle - lastMiddle) < 30)
          await page.waitForTimeout(Math.max(0, lastTapAt + 360 - Date.now()));
        await phone.button(name).click();
        [lastMiddle, lastTapAt] = [middle, Date.now()];
      }
      phone.taps += names.length;
    },
    /** A field that does not have the focus costs a tap. */
    async type(fields) {
      for (const [name, value] of Object.entries(fields)) {
        if (await phone.field(name).evaluate((input) => input !== document.activeElement))
          phone.taps += 1;
        await phone.field(name).fill(value);
      }
    },
    async signIn({ email }) {
      await phone.type({ Email: email, Password: password });
      await phone.tap('Sign in');
    },
    async signOut() {
      await phone.tap('Menu', /^Profile/, 'Sign out');
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
      await phone.sees('From request to dispatch');
    },
    async fillRequest(fields = {}) {
      await phone.tap('New request', 'Tomorrow');
      await phone.type({
        Origin: 'Pune',
        Destination: 'Hyderabad',
        Material: 'Steel coils',
        'Weight (kg)': '14,500 kg',
        'Vehicle type': '32 ft multi-axle',
        ...fields,
      });
    },
    async addCrewInline() {
      await phone.tap(/^Vehicle/);
      await phone.type({ Search: 'ka 05 nw 777' });
      await phone.tap('Add a new vehicle');
      await phone.type({ 'Capacity (kg)': '18 t' });
      await phone.tap('Vendor: Choose a vendor');
      await phone.type({ Search: 'Fresh Carriers' });
      await phone.tap('Add a new vendor');
      await phone.type({ Phone: '(020) 555-0100' });
      await phone.tap('Save vendor');
      await expect(phone.button('Vendor: Fresh Carriers')).toBeVisible();
      await phone.tap('Save vehicle');
      await phone.sees(/^KA 05 NW 777 18,000/);
      await phone.tap(/^Driver/);
      await phone.type({ Search: 'Fresh Driver' });
      await phone.tap('Add a new driver');
      await phone.type({ Phone: '+91 00000 22222', 'Licence number': 'ka05 2020 1' });
      await phone.tap('Save driver');
      await expect(phone.button(/^Driver Fresh Driver/)).toBeVisible();
    },
    stored: () => page.evaluate(() => JSON.stringify(localStorage)),
    setHidden: (isHidden) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isHidden ? 'hidden' : 'visible',
      ),
  };
  return phone;
}
