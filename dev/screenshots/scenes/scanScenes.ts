import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { goOffline } from '../../../e2e/support/device';
import type { ScanResult } from '../../../services/api/generated';
import { padText } from '../longestTexts';
import {
  abortRequest,
  forwardRequest,
  respondWithError,
  respondWithJson,
  stallRequest,
  type Responder,
} from '../responders';
import { buildRoute, type Scene, type SceneTable } from '../scene';
import { pressControl, scrollToEnd, waitForText, type Step } from '../steps';

const SCAN_RESULT: ScanResult = {
  roaster: 'Small Hours',
  beanName: 'Gatomboya AA',
  originCountry: 'Kenya',
  originRegion: 'Nyeri',
  process: 'washed',
  roastLevel: 'light',
  roastDate: '2026-12-28',
  weightG: 250,
  confidence: 1,
  fieldConfidence: {
    roaster: 1,
    beanName: 1,
    originCountry: 1,
    originRegion: 1,
    process: 1,
    roastLevel: 1,
    roastDate: 1,
    weightG: 1,
  },
  alternatives: { roaster: [], beanName: [] },
  hasText: true,
  imageKey: 'unstored',
};

const camera: Scene = {
  login: 'newcomer',
  route: buildRoute('Scan'),
  device: { cameraPermission: 'granted' },
};
const manualEntry: Scene = { login: 'newcomer', route: buildRoute('CoffeeReview') };
const takePhoto = pressControl('Take photo');
const longestName = padText('Small Hours', MAX_NAME_LENGTH);

function buildReviewScene(respond: Responder, ...steps: Step[]): Scene {
  return {
    ...camera,
    responses: { '/scans': respond },
    steps: [takePhoto, waitForText('Check the details'), ...steps],
  };
}

function respondWithScan(fields: Partial<ScanResult>): Responder {
  return respondWithJson({ ...SCAN_RESULT, ...fields });
}

const UNREAD_DETAILS = {
  originCountry: null,
  originRegion: null,
  process: null,
  roastLevel: null,
  roastDate: null,
  weightG: null,
};

export const scanScenes: SceneTable = {
  scan: { ...camera, device: { ...camera.device, cameraBarcode: '2001234567893' } },
  'scan-permission': { ...camera, device: { cameraPermission: 'undetermined' } },
  'scan-denied': { ...camera, device: { cameraPermission: 'denied' } },
  'scan-camera-error': { ...camera, device: { ...camera.device, cameraImageUri: 'data:,' } },
  'scan-loading': {
    ...camera,
    responses: { '/scans': stallRequest },
    steps: [takePhoto, waitForText('Reading the label')],
  },

  // The only write that reaches the server. A scan is private, and is purged after a day.
  review: buildReviewScene(forwardRequest, waitForText('Is it one of these?')),
  'review-end': buildReviewScene(respondWithScan({}), scrollToEnd),
  'review-unread-name': buildReviewScene(
    respondWithScan({
      beanName: null,
      alternatives: { roaster: [], beanName: ['Gatomboya AA', 'Single Origin', 'SL28'] },
    }),
  ),
  'review-unread-details': buildReviewScene(respondWithScan(UNREAD_DETAILS)),
  'review-longest': buildReviewScene(
    respondWithScan({
      roaster: longestName,
      beanName: null,
      originCountry: longestName,
      alternatives: { roaster: ['Small Hours'], beanName: [longestName, 'Gatomboya AA'] },
    }),
  ),
  'review-empty': buildReviewScene(
    respondWithScan({ ...UNREAD_DETAILS, roaster: null, beanName: null, hasText: false }),
  ),
  'review-error': buildReviewScene(respondWithError(504, 'scan_timeout')),
  'review-offline': {
    ...camera,
    responses: { '/scans': abortRequest },
    steps: [goOffline, takePhoto, waitForText('Check the details')],
  },
  'review-discard-sheet': {
    ...buildReviewScene(respondWithScan({}), pressControl('Back')),
    route: { routes: [{ name: 'MainTabs' }, { name: 'Scan' }] },
  },
  'review-manual': manualEntry,
  'review-from-form': {
    ...manualEntry,
    route: { routes: [{ name: 'BrewForm' }, { name: 'CoffeeReview' }] },
  },
  'review-invalid': { ...manualEntry, steps: [pressControl('Save and log a brew')] },
  'review-process-sheet': { ...manualEntry, steps: [pressControl(/^Process/)] },
};
