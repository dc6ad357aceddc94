import { toCalendarDate } from '../../domain/values/dates';
import { exportApi } from '../../services/api/exportApi';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';

/** Resolves when the share sheet closes. Rejects with an ApiError if a request fails. */
export function shareExport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    await dispatch(syncNow());
    const fileName = `peaberry-${toCalendarDate(new Date())}.json`;
    const download = exportApi.endpoints.downloadExport.initiate({ fileName }, { track: false });
    const { uri } = await dispatch(download).unwrap();
    // Not deleted here: on Android the receiving app reads the file after the sheet closes.
    await platform.shareSheet.shareFile({ uri, fileName, mimeType: 'application/json' });
  };
}
