/** When the habit was done. A back-filled check-in does not say, unless the user chose a time. */
export const knownTimeOfDay = (checkIn) =>
  checkIn.backfilled && !checkIn.timeOfDayChosen ? null : checkIn.timeOfDay;
