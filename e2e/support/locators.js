/** Locates the button in `scope` whose accessible name is exactly `name`. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Locates the overlay whose accessible name is exactly `name`. */
export function getDialog(page, name) {
  return page.getByRole("dialog", { name, exact: true });
}

/** Locates the heading whose text is exactly `name`. */
export function getHeading(page, name) {
  return page.getByRole("heading", { name, exact: true });
}

/** Presses the tab whose accessible name contains `name`. */
export function selectTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

/** Presses the radio in `scope` whose accessible name contains `name`. */
export function selectRadio(scope, name) {
  return scope.getByRole("radio", { name }).click();
}
