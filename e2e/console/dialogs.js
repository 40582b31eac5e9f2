/** Clicks the button `name`, and then the button of the same name in its confirmation dialog. */
export async function confirmAction(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
