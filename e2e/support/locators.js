/** Locates the button in `scope` whose accessible name is exactly `name`. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}
