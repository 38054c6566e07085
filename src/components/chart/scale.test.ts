import { computeTicks } from './scale';

test.each([
  [0, 530, [0, 200, 400, 600]],
  [7.2, 8.4, [7, 7.5, 8, 8.5]],
  [0, 0, [0, 1]],
])('the ticks from %s to %s are %j', (min, max, expected) => {
  expect(computeTicks(min, max)).toEqual(expected);
});
