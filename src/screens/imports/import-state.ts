import type { ImportOptions } from '../../redux/api/imports-api';
import {
  isServerUnavailable,
  type ApiError,
} from '../../services/api/api-error';
import {
  isPreviewApplied,
  type ImportReport,
} from '../../services/imports/import-report';

export interface Upload {
  isDryRun: boolean;
  /** From 0 to 1. */
  fraction: number;
}

export interface ImportState {
  upload: Upload | null;
  /** The latest successful dry run. */
  preview: ImportReport | null;
  /** The options of `preview`, which the import repeats. */
  options: ImportOptions;
  result: ImportReport | null;
  /** The failure of the latest upload. */
  error: ApiError | null;
  /**
   * Set once an import gets no usable response. It is `unknown` until a dry run
   * shows whether the import was committed.
   */
  lostImportStatus: 'unknown' | 'notApplied' | null;
}

type ImportEvent =
  | { type: 'uploadStarted'; isDryRun: boolean }
  | { type: 'uploadProgressed'; fraction: number }
  | { type: 'uploadFailed'; error: ApiError }
  | { type: 'previewReceived'; report: ImportReport; options: ImportOptions }
  | { type: 'resultReceived'; report: ImportReport };

export const INITIAL_IMPORT_STATE: ImportState = {
  upload: null,
  preview: null,
  options: {},
  result: null,
  error: null,
  lostImportStatus: null,
};

function applyPreview(
  state: ImportState,
  preview: ImportReport,
  options: ImportOptions,
): ImportState {
  if (state.lostImportStatus === null || state.preview === null) {
    return { ...state, preview, options };
  }
  return isPreviewApplied(state.preview, preview)
    ? { ...state, result: state.preview }
    : { ...state, preview, options, lostImportStatus: 'notApplied' };
}

export function reduceImportState(
  state: ImportState,
  event: ImportEvent,
): ImportState {
  const { upload } = state;
  const idleState = { ...state, upload: null };
  switch (event.type) {
    case 'uploadStarted':
      return {
        ...state,
        upload: { isDryRun: event.isDryRun, fraction: 0 },
        error: null,
      };
    case 'uploadProgressed':
      return {
        ...state,
        upload: upload && { ...upload, fraction: event.fraction },
      };
    case 'uploadFailed':
      return upload?.isDryRun === false && isServerUnavailable(event.error)
        ? { ...idleState, lostImportStatus: 'unknown' }
        : { ...idleState, error: event.error };
    case 'previewReceived':
      return applyPreview(idleState, event.report, event.options);
    case 'resultReceived':
      return { ...idleState, result: event.report };
  }
}
