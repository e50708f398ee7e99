import { useCallback } from 'react';
import { useToast } from '../components/feedback/ToastProvider';
import { getErrorMessage } from '../i18n/error-text';
import { useStoreDispatch } from '../redux/store/hooks';
import type { SaveThunk } from '../redux/thunks/queue-thunks';

type SaveAction = (
  thunk: SaveThunk,
  successMessage?: string,
) => Promise<boolean>;

/** Returns a function that runs a queued action, shows its toast and reports success. */
export function useSaveAction(): SaveAction {
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  return useCallback(
    async (thunk, successMessage) => {
      const errorCode = await dispatch(thunk);
      if (errorCode) {
        showToast(getErrorMessage({ code: errorCode }), 'danger');
      } else if (successMessage) {
        showToast(successMessage);
      }
      return errorCode === null;
    },
    [dispatch, showToast],
  );
}
