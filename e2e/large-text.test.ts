import { expect } from 'vitest';
import { applyVariant, VARIANTS } from './screenshots/variants';
import { pressControl, setPermission } from './support/app-actions';
import { it } from './support/browser-test';

const LARGE_TEXT = VARIANTS.find(({ name }) => name === 'large-text');
const STEP_BUTTON_NAMES = ['Get started', 'Continue', 'Continue', 'Continue', 'Continue', 'Finish'];

/** A trial click scrolls to the control, and fails when it is off screen or covered. */
async function listUnreachableControls(page) {
  const controls = page
    .locator('[role=button], [role=radio], [role=checkbox]')
    .and(page.locator(':not([aria-disabled=true])'))
    .filter({ visible: true });
  const unreachableLabels = [];
  for (const control of await controls.all()) {
    await control.click({ trial: true }).catch(async () => {
      unreachableLabels.push(await control.getAttribute('aria-label'));
    });
  }
  return unreachableLabels;
}

it('keeps every onboarding control reachable at twice the text size on a 320 pt phone', async ({
  page,
}) => {
  await setPermission(page, 'camera', 'undetermined');
  await setPermission(page, 'notifier', 'undetermined');
  const unreachableLabels = [];

  for (const name of STEP_BUTTON_NAMES) {
    await page.getByRole('button', { name }).waitFor();
    await applyVariant(page, LARGE_TEXT);
    unreachableLabels.push(...(await listUnreachableControls(page)));
    await pressControl(page, name);
  }

  expect(unreachableLabels).toEqual([]);
});
