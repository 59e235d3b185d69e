import fc from 'fast-check';

/** Chance that follows the test run's seed. */
export function makeDice() {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), 1);
  const below = (limit) => numbers.next().value % limit;
  return {
    below,
    chance: (percent) => below(100) < percent,
    pick: (options) => options[below(options.length)],
    /** Up to `count` different options. */
    some(options, count) {
      const rest = [...options];
      return Array.from({ length: count }, () => rest.splice(below(rest.length), 1)).flat();
    },
  };
}
