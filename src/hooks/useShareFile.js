import { useServices } from '../contexts/ServicesContext.js';
import { useShowToast } from '../contexts/ToastContext.js';

const FAILURE_MESSAGES = {
  writeFailed: "Couldn't create the file.",
  shareFailed: "Couldn't open the share sheet.",
};

/** Returns `shareFile(fileName, createBytes)`, which reports any failure to the user. */
export function useShareFile() {
  const { fileSharer } = useServices();
  const showToast = useShowToast();
  return async (fileName, createBytes) => {
    const status = await fileSharer.shareFile(fileName, createBytes);
    if (status in FAILURE_MESSAGES) showToast(FAILURE_MESSAGES[status]);
  };
}
