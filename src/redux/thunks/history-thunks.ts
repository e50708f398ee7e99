import type { ApiResult } from '../../services/api/api-error';
import type { SharedTextFile } from '../../services/device/device-services';
import type { HistoryScope } from '../../services/history/history-days';
import type { Thunk } from '../store/store-types';

const EXPORT_TIMEOUT_MS = 60_000;
const BYTE_ORDER_MARK = '\uFEFF';

export function downloadHistoryFile(
  scope: HistoryScope,
): Thunk<Promise<ApiResult<SharedTextFile>>> {
  return async (_dispatch, _getState, { serverClient }) => {
    const { data, error } = await serverClient.sendRequest<string>({
      method: 'GET',
      url: '/history/export',
      params: scope,
      timeout: EXPORT_TIMEOUT_MS,
    });
    if (error) {
      return { error };
    }
    return {
      data: {
        fileName: `attendance-${scope.from}-to-${scope.to}.csv`,
        mimeType: 'text/csv',
        // Some platforms drop the BOM while decoding, and Excel needs it.
        content: data.startsWith(BYTE_ORDER_MARK)
          ? data
          : BYTE_ORDER_MARK + data,
      },
    };
  };
}
