/** Requires the docblock `@jest-environment ./test/timeZoneEnvironment.js` in the test file. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}
