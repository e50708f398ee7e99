import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import {
  uploadImportFile,
  type ImportOptions,
} from '../../redux/api/imports-api';
import { useStoreDispatch } from '../../redux/store/hooks';
import {
  isServerUnavailable,
  type ApiError,
} from '../../services/api/api-error';
import type { ImportFile } from '../../services/imports/import-file';
import { describeUploadError } from './import-error-text';
import {
  INITIAL_IMPORT_STATE,
  reduceImportState,
  type ImportState,
} from './import-state';

export interface FileImport extends ImportState {
  /** False during an upload, and until a lost import is checked with its own options. */
  canChangeOptions: boolean;
  /** A failure keeps the previous `preview` and `options`. */
  loadPreview(options: ImportOptions): Promise<ApiError | null>;
  importRows(): Promise<void>;
}

/** Previews `file` on mount. Callers start no upload while `upload` is set. */
export function useFileImport(file: ImportFile): FileImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const [state, sendEvent] = useReducer(
    reduceImportState,
    INITIAL_IMPORT_STATE,
  );

  const uploadFile = useCallback(
    async (options: ImportOptions, { isDryRun }: { isDryRun: boolean }) => {
      sendEvent({ type: 'uploadStarted', isDryRun });
      const { data: report, error } = await dispatch(
        uploadImportFile(file, { ...options, dryRun: isDryRun }, fraction =>
          sendEvent({ type: 'uploadProgressed', fraction }),
        ),
      );
      if (error) {
        sendEvent({ type: 'uploadFailed', error });
      } else if (isDryRun) {
        sendEvent({ type: 'previewReceived', report, options });
      } else {
        sendEvent({ type: 'resultReceived', report });
      }
      return error ?? null;
    },
    [dispatch, file],
  );

  useEffect(() => {
    void uploadFile({}, { isDryRun: true });
  }, [uploadFile]);

  async function importRows(): Promise<void> {
    const error = await uploadFile(state.options, { isDryRun: false });
    // The import continues after the user leaves the screen.
    if (navigation.isFocused()) {
      return;
    }
    if (!error) {
      showToast(t('imports.result.title'));
    } else if (isServerUnavailable(error)) {
      showToast(t('imports.lostImport.unknown'), 'danger');
    } else {
      showToast(describeUploadError(error, file.kind), 'danger');
    }
  }

  return {
    ...state,
    canChangeOptions:
      state.upload === null && state.lostImportStatus !== 'unknown',
    loadPreview: options => uploadFile(options, { isDryRun: true }),
    importRows,
  };
}
