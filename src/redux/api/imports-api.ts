import type { ApiResult } from '../../services/api/api-error';
import {
  checkFileLimits,
  type ImportFile,
} from '../../services/imports/import-file';
import type { ImportReport } from '../../services/imports/import-report';
import type { Thunk } from '../store/store-types';
import { refreshAllData } from '../thunks/refresh-thunks';

// The largest file, 1 MB, takes 84 s at 100 kbit/s.
const UPLOAD_TIMEOUT_MS = 120_000;

export interface ImportOptions {
  /** For cards: the UID of one card in the file, which determines the UID format. */
  sampleUid?: string;
  /** For students. */
  deactivateMissing?: boolean;
}

/**
 * A thunk instead of an RTK Query endpoint, because `file` and `onProgress` are
 * not serializable. `onProgress` receives a fraction from 0 to 1.
 */
export function uploadImportFile(
  file: ImportFile,
  params: ImportOptions & { dryRun: boolean },
  onProgress: (fraction: number) => void,
): Thunk<Promise<ApiResult<ImportReport>>> {
  return async (dispatch, _getState, { serverClient }) => {
    const limitError = checkFileLimits(file);
    if (limitError) {
      return { error: limitError };
    }
    const form = new FormData();
    file.source.appendToForm(form, 'file');
    // Content-Type stays unset, so that the platform adds it with its boundary.
    const result = await serverClient.sendRequest<ImportReport>({
      method: 'POST',
      url: `/${file.kind}/import`,
      params,
      data: form,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    if (!params.dryRun && result.data) {
      void dispatch(refreshAllData());
    }
    return result;
  };
}
