const TICK_COUNT = 3;
const STEP_FACTORS = [1, 2, 5, 10];

/** Returns evenly spaced round values, from at most `min` to at least `max`. */
export function computeTicks(min: number, max: number): number[] {
  const roughStep = (max - min || Math.abs(max) || TICK_COUNT) / TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    (STEP_FACTORS.find(factor => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}
