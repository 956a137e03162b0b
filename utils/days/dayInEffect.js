/** The day of one of `changes`. One dated after `lastDay` took effect with the next, or by then. */
export function dayInEffect(changes, position, lastDay) {
  const day = changes[position]?.localDate ?? lastDay;
  return day <= lastDay ? day : dayInEffect(changes, position + 1, lastDay);
}
