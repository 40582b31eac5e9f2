function getStoreSheet(page) {
  return page.getByRole('dialog', { name: 'Test Store' });
}

/** Selects the plan whose total is `price` on the Plans screen, and opens the store's sheet. */
export async function startCheckout(page, t, price) {
  await page.getByRole('radio', { name: price }).click();
  await page.getByRole('button', { name: t('billing:purchase.action', { price }) }).click();
  await getStoreSheet(page).waitFor();
}

export async function completeCheckout(page, t, price) {
  await startCheckout(page, t, price);
  await getStoreSheet(page).getByRole('button', { name: 'Pay' }).click();
}

/** Makes the fake provider report an event of `type` for the subscription of `member`. */
export function emitBillingEvent(member, type) {
  return member.api.post('/dev/billing/events', { type });
}
