/** What a screen reader says of a day that has come. */
export function dayState(checkIn, wasActive) {
  if (checkIn) return 'done';
  return wasActive ? 'no check-in' : 'not part of this habit';
}
