// Finds and presses the controls that every screen has.

/** A string `name` must be the whole accessible name. `scope` is a page or a locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function pressSheetButton(page, name) {
  return pressButton(page.getByRole('dialog'), name);
}

/** The name of a row is its title, followed by its description and value. */
export function pressRow(page, title) {
  return pressButton(page, new RegExp(`^${title}(,|$)`));
}
