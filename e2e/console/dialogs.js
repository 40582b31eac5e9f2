import { pressButton } from '../support';

/** Clicks the button `name`, and then the button of the same name in its confirmation dialog. */
export async function confirmAction(page, name) {
  await pressButton(page, name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
