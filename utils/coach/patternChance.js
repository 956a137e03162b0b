// An exact permutation test for small whole numbers. Ratings from 1 to 5 on a handful of days are
// far from normal, and a t-test would find patterns in them that are not there.

const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

/** For each total, the chance that `count` of `values`, drawn at random, add up to it. */
function chancesOfTotals(values, count) {
  const highest = Math.max(...values);
  const ways = Array.from({ length: count + 1 }, (_, size) => new Float64Array(size * highest + 1));
  ways[0][0] = 1;
  values.forEach((value, seen) => {
    const fewest = Math.max(1, count - (values.length - seen - 1));
    for (let size = Math.min(count, seen + 1); size >= fewest; size -= 1) {
      const [from, to] = [ways[size - 1], ways[size]];
      for (let total = 0; total < from.length; total += 1) to[total + value] += from[total];
    }
  });
  const all = sumOf(ways[count]);
  return ways[count].map((number) => number / all);
}

function chancesOfSum(first, second) {
  const chances = new Float64Array(first.length + second.length - 1);
  first.forEach((a, i) => second.forEach((b, j) => (chances[i + j] += a * b)));
  return chances;
}

// A group is `{values, picked}`: like days' values, and those of them that the subject picked out.

const totalOf = (groups) => sumOf(groups.map(({ picked }) => sumOf(picked)));

const expectedTotalOf = (groups) =>
  sumOf(groups.map(({ values, picked }) => (picked.length * sumOf(values)) / values.length));

/** How much higher picked days are than the others in their groups. Zero if none can be compared. */
export function gapWithin(groups) {
  const weight = sumOf(
    groups.map(({ values, picked }) => picked.length * (1 - picked.length / values.length)),
  );
  return weight === 0 ? 0 : (totalOf(groups) - expectedTotalOf(groups)) / weight;
}

/** The chance of a gap at least this wide, either way, if days were picked at random in each group. */
export function chanceOfGap(groups) {
  const expected = expectedTotalOf(groups);
  const distance = Math.abs(totalOf(groups) - expected) - 1e-9;
  const chances = groups
    .map(({ values, picked }) => chancesOfTotals(values, picked.length))
    .reduce(chancesOfSum);
  return sumOf(chances.filter((_, total) => Math.abs(total - expected) >= distance));
}
