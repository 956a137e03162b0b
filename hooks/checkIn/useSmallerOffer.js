import { DIFFICULTIES } from '../../constants/checkIn';
import { useRecords } from '../../context/records';
import { versionsOf } from '../../utils/records/select';
import { openSmallerForms } from '../editor/openSmallerForms';

const VERY_HARD = DIFFICULTIES.at(-1);

/**
 * After a very hard day under the current minimum, a function that leaves the sheet for the
 * editor's smaller forms. Otherwise null.
 */
export function useSmallerOffer({ habitId, versionId }, difficulty, closeSheet) {
  const current = useRecords((records) => versionsOf(records, habitId).at(-1));
  if (difficulty !== VERY_HARD || versionId !== current?.id) return null;
  return async () => {
    if (await closeSheet()) openSmallerForms();
  };
}
