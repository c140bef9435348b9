// The vendor token functions are absent, so that a call to one fails the test.

export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };

let lastResponse = null;
const responseListeners = new Set();

/** Simulates a tap, which the native module both records and emits. */
export function tapNotification(data) {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ status: "granted" }));
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
