import { useRecords } from '../../context/records';
import { daysBetween } from '../../utils/days/arithmetic';
import { setPreference } from '../../utils/operations/preferences';
import { preferenceOf } from '../../utils/records/select';
import { useKeepSafe } from '../settings/useKeepSafe';
import { useRoom } from '../settings/useRoom';
import { useRun } from '../shell/useRun';

const SNOOZE_DAYS = 30;

/** A new user has little to lose, so their first days are left to the habit. */
const KEEP_SAFE_FROM_CHECK_INS = 7;

/** These offers come back after a while, because the risk does not go away. Settings keeps them. */
function useSnooze(name, today) {
  const run = useRun();
  const id = `snoozed:${name}`;
  const since = useRecords((records) => preferenceOf(records, id));
  return {
    isSnoozed: Boolean(since) && Math.abs(daysBetween(since, today)) < SNOOZE_DAYS,
    snooze: () => run(setPreference, { id, value: today }),
  };
}

const notNow = (onPress) => ({ testID: 'snooze-offer', label: 'Not now', onPress });

export function useRoomOffer(today) {
  const { room, warning, makeRoom } = useRoom();
  const { isSnoozed, snooze } = useSnooze(`room-${room}`, today);
  if (!warning || isSnoozed) return null;
  return {
    testID: 'storage-warning',
    text: warning,
    action: { testID: 'make-room', label: 'Free up', onPress: makeRoom },
    dismissal: notNow(snooze),
  };
}

export function useKeepSafeOffer(today) {
  const { isAtRisk, invite } = useKeepSafe();
  const { isSnoozed, snooze } = useSnooze('keep-safe', today);
  const isNewUser = useRecords(({ checkIns }) => checkIns.length < KEEP_SAFE_FROM_CHECK_INS);
  if (!isAtRisk || isNewUser || isSnoozed) return null;
  return {
    testID: 'keep-safe-offer',
    text: 'Install or export to keep your habits safe.',
    action: {
      testID: 'keep-safe',
      label: 'How',
      onPress: async () => (await invite()) && snooze(),
    },
    dismissal: notNow(snooze),
  };
}
