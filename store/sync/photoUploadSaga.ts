import type { SagaIterator } from 'redux-saga';
import { call, put, putResolve, select } from 'redux-saga/effects';
import { toApiError, type ApiError } from '../../services/api/apiError';
import type { ErrorCode, Photo } from '../../services/api/generated';
import { uploadApi } from '../../services/api/uploadApi';
import { selectIsOnline } from '../device/slice';
import { photoUploadFinished } from '../records/actions';
import type { AppThunk } from '../types';
import { selectUploadableFileNames } from './queueSelectors';
import { runRetryLoop } from './retryLoop';
import { syncCompleted } from './slice';

/** Sending the same file again would give the same result. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'image_invalid',
  'image_too_large',
  'image_too_many_pixels',
  'invalid_request',
  'request_too_large',
];

function sendPhoto(fileName: string): AppThunk<Promise<Photo>> {
  return (dispatch, _getState, { platform }) => {
    const imageUri = platform.files.getPhotoUri(fileName);
    return dispatch(uploadApi.endpoints.uploadPhoto.initiate(imageUri, { track: false })).unwrap();
  };
}

/** Returns the error if a retry can succeed. */
function* uploadPhoto(fileName: string): SagaIterator<ApiError | null> {
  try {
    const photo: Photo = yield putResolve(sendPhoto(fileName));
    yield put(photoUploadFinished({ fileName, mediaKey: photo.key }));
  } catch (error) {
    const apiError = toApiError(error);
    const code = PERMANENT_ERROR_CODES.find(candidate => candidate === apiError.code);
    if (code === undefined) {
      return apiError;
    }
    yield put(photoUploadFinished({ fileName, mediaKey: null, rejection: { code, fields: [] } }));
  }
  return null;
}

function* attemptUploads(): SagaIterator<ApiError | null> {
  const fileNames: string[] = yield select(selectUploadableFileNames);
  let lastError: ApiError | null = null;
  for (const fileName of fileNames) {
    const isOnline: boolean = yield select(selectIsOnline);
    if (!isOnline || lastError?.code === 'rate_limited') {
      break;
    }
    const error: ApiError | null = yield call(uploadPhoto, fileName);
    lastError = error ?? lastError;
  }
  return lastError;
}

/** Runs beside the sync saga, so that a slow or failing upload never delays a record. */
export function* runPhotoUploadSaga(): SagaIterator {
  yield call(runRetryLoop, syncCompleted.match, attemptUploads);
}
