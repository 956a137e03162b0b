import { createContext, useContext, useState } from 'react';

const DialogsContext = createContext(null);
const ShownContext = createContext(null);

function createDialogs(setShown) {
  /** Resolves to the chosen option's `id`, or null when dismissed. */
  const choose = (question) =>
    new Promise((resolve) => {
      const shown = {
        ...question,
        onAnswer(id) {
          resolve(id);
          // A follow-up question takes this one's place: iOS drops a modal that opens mid-close.
          setTimeout(() => setShown((current) => (current === shown ? null : current)));
        },
      };
      setShown(shown);
    });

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
