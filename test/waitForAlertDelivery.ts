/** Notifications are sent after `commitChange` resolves, within the same turn of the event loop. */
export function waitForAlertDelivery(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
