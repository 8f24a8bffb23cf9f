/**
 * Lists the signed amounts that one typing error turns into `amountCents`: the other type, a
 * slipped decimal point, one wrong digit, or two adjacent digits swapped.
 */
export function listIntendedAmounts(amountCents: number): number[] {
  const sign = Math.sign(amountCents);
  const cents = Math.abs(amountCents);
  const magnitudes = [10, 100, 1000].flatMap((factor) => [cents * factor, cents / factor]);

  for (let unit = 1; unit <= cents * 100; unit *= 10) {
    const digit = Math.floor(cents / unit) % 10;
    const nextDigit = Math.floor(cents / unit / 10) % 10;
    magnitudes.push(cents + 9 * unit * (digit - nextDigit));
    for (let other = 0; other <= 9; other += 1) magnitudes.push(cents + (other - digit) * unit);
  }
  const others = magnitudes.filter((magnitude) => magnitude !== cents);
  return [-amountCents, ...others.map((magnitude) => sign * magnitude)];
}
