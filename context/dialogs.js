import { createContext, useContext, useState } from 'react';

const DialogsContext = createContext(null);
const ShownContext = createContext(null);

const isSameQuestion = (a, b) => a.title === b.title && a.message === b.message;

function createDialogs(setShown) {
  // Questions are shown one at a time, in the order asked.
  let unanswered = [];
  let asked = 0;
  const showFirst = () => setShown(unanswered[0] ?? null);

  /** Resolves to the chosen option's `id`, or null when dismissed or already being asked. */
  function choose(question) {
    if (unanswered.some((other) => isSameQuestion(other, question))) return Promise.resolve(null);
    return new Promise((resolve) => {
      asked += 1;
      const dialog = {
        ...question,
        serial: asked,
        onAnswer(id) {
          unanswered = unanswered.filter((other) => other !== dialog);
          resolve(id);
          // A follow-up question takes this one's place: iOS drops a modal that opens mid-close.
          setTimeout(showFirst);
        },
      };
      unanswered = [...unanswered, dialog];
      showFirst();
    });
  }

  return {
    choose,

    async confirm({ title, message, action, destructive = false, dismissal }) {
      const option = { id: 'confirm', label: action, kind: destructive ? 'danger' : 'primary' };
      return (await choose({ title, message, options: [option], dismissal })) === 'confirm';
    },

    tell: ({ title, message }) => choose({ title, message, options: [], dismissal: 'OK' }),
  };
}

export function DialogsProvider({ children }) {
  const [shown, setShown] = useState(null);
  const [dialogs] = useState(() => createDialogs(setShown));
  return (
    <DialogsContext value={dialogs}>
      <ShownContext value={shown}>{children}</ShownContext>
    </DialogsContext>
  );
}

/** `{ choose, confirm, tell }` */
export const useDialogs = () => useContext(DialogsContext);

/** The props of the dialog that is waiting for an answer, or null. */
export const useShownDialog = () => useContext(ShownContext);
