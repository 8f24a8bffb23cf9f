/** Defined by test/time-zone-environment.js, which the test file must name in its docblock. */
declare const setProcessTimeZone: (timeZone: string) => void;

export const LOS_ANGELES = "America/Los_Angeles";
export const AUCKLAND = "Pacific/Auckland";

export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}
