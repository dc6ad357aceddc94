import { toCalendarDate } from '../../domain/dates';
import { exportApi } from '../../services/api/exportApi';
import { trackTemporaryFile } from '../../services/persistence/userCleanup';
import { selectRequiredUserId } from '../session/selectors';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';

/** Resolves when the share sheet closes. Rejects with an ApiError if a request fails. */
export function shareExport(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const userId = selectRequiredUserId(getState());
    await dispatch(syncNow());
    const fileName = `peaberry-${toCalendarDate(new Date())}.json`;
    const download = exportApi.endpoints.downloadExport.initiate({ fileName }, { track: false });
    const { uri } = await dispatch(download).unwrap();
    // Kept until sign-out: on Android the receiving app reads the file after the sheet closes.
    trackTemporaryFile(platform, userId, uri);
    await platform.shareSheet.shareFile({ uri, fileName, mimeType: 'application/json' });
  };
}
