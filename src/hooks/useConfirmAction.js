import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useServices } from '../contexts/ServicesContext.js';
import { ignoreFailure } from '../lib/async.js';

/** Returns `confirmAction(prompt, onConfirm)`, where `prompt` is `{ title, message, confirmLabel }`. */
export function useConfirmAction() {
  const { dialogs } = useServices();
  return async (prompt, onConfirm) => {
    if (await ignoreFailure(() => dialogs.confirmAction(prompt))) onConfirm();
  };
}

/** Asks before the screen closes with unsaved work. A screen that replaces itself is not asked. */
export function useConfirmDiscard(hasUnsavedWork, title) {
  const navigation = useNavigation();
  const confirmAction = useConfirmAction();
  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    const leaveScreen = () => navigation.dispatch(action);
    if (action.type === 'REPLACE') leaveScreen();
    else
      confirmAction(
        { title, message: "It hasn't been saved.", confirmLabel: 'Discard' },
        leaveScreen,
      );
  });
}
