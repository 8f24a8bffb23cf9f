import { evaluateYear } from "./evaluate-year";

test("the comparison finds the fault, and nothing else, in the first ten simulated years", () => {
  const seeds = Array.from({ length: 10 }, (_, index) => index + 1);

  expect(seeds.filter((seed) => !evaluateYear(seed).isExact)).toEqual([]);
});
