import { coachDraftId } from '../../utils/records/definitions/preferences';
import { isBlank } from '../../utils/text/words';
import { useStoredDraft } from '../ui/useStoredDraft';

/** The message being typed. It comes back into the input if `send(text)` could not store it. */
export function useMessageDraft(habitId, send) {
  const { text, change } = useStoredDraft(coachDraftId(habitId), habitId);
  const canSend = !isBlank(text);

  async function submit() {
    if (!canSend) return;
    change('');
    if (!(await send(text))) change(text);
  }

  return { text, canSend, change, submit };
}
