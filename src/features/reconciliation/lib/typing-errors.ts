/** True when the two amounts differ only in the order of two adjacent digits. */
export function isDigitSwap(enteredCents: number, correctedCents: number): boolean {
  const entered = String(enteredCents).padStart(3, "0");
  const corrected = String(correctedCents).padStart(3, "0");
  const index = [...entered].findIndex((digit, digitIndex) => digit !== corrected[digitIndex]);
  if (index === -1) return false;
  const swappedPair = entered.charAt(index + 1) + entered.charAt(index);
  return entered.slice(0, index) + swappedPair + entered.slice(index + 2) === corrected;
}

/** True when one amount is the other with its decimal point moved by one to three digits. */
export function isDecimalShift(enteredCents: number, correctedCents: number): boolean {
  return [10, 100, 1000].some(
    (factor) =>
      enteredCents * factor === correctedCents || correctedCents * factor === enteredCents,
  );
}
