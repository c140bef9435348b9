/** Wraps the navigator and the overlay hosts, beneath the crisis sheet. */
export function AppLockGate({ children }) {
  return children;
}
