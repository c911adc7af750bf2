import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, action?)`, where `action` is `{ label, onPress }`. */
export function useShowToast() {
  return use(ToastContext);
}
