import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { buildScanResult } from '../../dev/testing/catalogBuilders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp } from '../../dev/testing/renderApp';
import { selectBags } from '../../store/records/selectors';

async function renderScan({ result = buildScanResult(), platform = createTestPlatform() } = {}) {
  const api = createTestApi();
  api.setResponse('POST /scans', result);
  const app = await renderApp({ api, platform, route: { name: 'Scan' } });
  const pressButton = async (name: string) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

describe('camera', () => {
  test('opens after the user grants permission', async () => {
    const platform = createTestPlatform({ cameraPermission: 'undetermined' });
    const { pressButton } = await renderScan({ platform });

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
  });

  test('denied permission offers the system settings', async () => {
    const platform = createTestPlatform({ cameraPermission: 'denied' });
    const { pressButton } = await renderScan({ platform });

    await pressButton('Open settings');

    expect(platform.camera.openSettings).toHaveBeenCalled();
  });

  test('a library photo is read without camera permission', async () => {
    const platform = createTestPlatform({ cameraPermission: 'denied' });
    const { pressButton } = await renderScan({ platform });

    await pressButton('Choose a photo');

    expect(await screen.findByLabelText('Roaster')).toHaveDisplayValue('Small Hours');
  });

  test('a camera failure still offers manual entry', async () => {
    const { pressButton } = await renderScan();
    fireEvent(screen.getByTestId('camera'), 'error', new Error('camera session failed'));

    await pressButton('Enter it manually');

    expect(await screen.findByLabelText('Roaster')).toHaveDisplayValue('');
  });

  test('a failed capture is reported', async () => {
    const { pressButton, platform } = await renderScan();
    platform.camera.capturePhoto.mockRejectedValueOnce(new Error('capture failed'));

    await pressButton('Take photo');

    expect(await screen.findByText("We couldn't get that photo. Try again.")).toBeVisible();
  });

  test('the request carries the resized photo and the barcode', async () => {
    const { pressButton, platform, api } = await renderScan();
    const resizedPhoto = { uri: 'file:///resized.jpg', width: 1200, height: 1600 };
    platform.imageResizer.resizePhoto.mockResolvedValue(resizedPhoto);
    fireEvent(screen.getByTestId('camera'), 'barcodeRead', '4006381333931');

    await pressButton('Take photo');
    await screen.findByLabelText('Roaster');

    expect(api.listRequests('POST /scans')).toMatchObject([
      { body: { imageUri: resizedPhoto.uri, barcode: '4006381333931' } },
    ]);
  });

  test("a library photo is sent without the camera's barcode", async () => {
    const { pressButton, api } = await renderScan();
    fireEvent(screen.getByTestId('camera'), 'barcodeRead', '4006381333931');

    await pressButton('Photos');
    await screen.findByLabelText('Roaster');

    expect(api.listRequests('POST /scans')[0]?.body).not.toHaveProperty('barcode');
  });

  test('a typed bag keeps the barcode that the camera read', async () => {
    const { pressButton, store, user } = await renderScan();
    fireEvent(screen.getByTestId('camera'), 'barcodeRead', '4006381333931');
    await pressButton('Type it');
    await user.paste(await screen.findByLabelText('Roaster'), 'Northlight');
    await user.paste(screen.getByLabelText('Bean name'), 'El Mirador');

    await pressButton('Save and log a brew');
    await screen.findByRole('heading', { name: 'New brew' });

    expect(selectBags(store.getState())).toMatchObject([{ barcode: '4006381333931' }]);
  });

  test('Cancel returns to the camera and ignores the response', async () => {
    const { pressButton, api } = await renderScan();
    const releaseResponses = api.holdResponses('POST /scans');
    await pressButton('Take photo');

    await pressButton('Cancel');
    await act(async () => releaseResponses());

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('a failed scan', () => {
  test.each([
    ['network' as const, /Can't reach Peaberry/],
    ['timeout' as const, /took too long/],
    [{ status: 429, code: 'rate_limited' as const, retryAfterSec: 7200 }, /Try again in 2 hours/],
  ])('shows the reason for %j', async (failure, expectedReason) => {
    const { pressButton, api } = await renderScan();
    api.failNextRequest('POST /scans', failure);

    await pressButton('Take photo');

    expect(await screen.findByText(expectedReason)).toBeVisible();
  });

  test('opens an empty review with the photo attached', async () => {
    const { pressButton, api } = await renderScan();
    api.failNextRequest('POST /scans');

    await pressButton('Take photo');

    expect(await screen.findByLabelText('Roaster')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Your photo of the bag')).toBeVisible();
  });

  test('Retry fills the form around what the user typed', async () => {
    const { pressButton, api, user } = await renderScan();
    api.failNextRequest('POST /scans');
    await pressButton('Take photo');
    await user.paste(await screen.findByLabelText('Roaster'), 'Typed Roaster');

    await pressButton('Retry');

    expect(await screen.findByDisplayValue('Gatomboya AA')).toBeVisible();
    expect(screen.getByLabelText('Roaster')).toHaveDisplayValue('Typed Roaster');
  });

  test('a photo without text says so and offers Retake', async () => {
    const unreadFields = { roaster: null, beanName: null, originCountry: null };
    const result = buildScanResult({ ...unreadFields, hasText: false });
    const { pressButton } = await renderScan({ result });

    await pressButton('Take photo');

    expect(await screen.findByText('We found no text on the bag')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retake' })).toBeVisible();
  });
});

describe('a successful scan', () => {
  const alternatives = { roaster: [], beanName: ['Harvest Series'] };

  test('marks an unread field', async () => {
    const { pressButton } = await renderScan();

    await pressButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Process, Not read' })).toBeVisible();
  });

  test.each([null, 'Gatomboya AA'])('one tap replaces the bean name %j', async beanName => {
    const { pressButton } = await renderScan({
      result: buildScanResult({ beanName, alternatives }),
    });
    await pressButton('Take photo');

    await pressButton('Use Harvest Series as bean name');

    expect(screen.getByLabelText('Bean name')).toHaveDisplayValue('Harvest Series');
  });

  test('a roast level that was read can be changed', async () => {
    const { pressButton, user } = await renderScan({
      result: buildScanResult({ roastLevel: 'light' }),
    });
    await pressButton('Take photo');
    await pressButton('Roast level, Light');

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(await screen.findByRole('button', { name: 'Roast level, Dark' })).toBeVisible();
  });

  test('an unread name replaces the summary with the photo', async () => {
    const { pressButton } = await renderScan({ result: buildScanResult({ beanName: null }) });

    await pressButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Your photo of the bag' })).toBeVisible();
    expect(screen.queryByText(/^We read/)).toBeNull();
  });

  test('Scan the back fills only the empty fields', async () => {
    const { pressButton, api } = await renderScan();
    await pressButton('Take photo');
    await pressButton('Scan the back');
    api.setResponse('POST /scans', buildScanResult({ beanName: 'Guide', originRegion: 'Nyeri' }));

    await pressButton('Take photo');

    expect(await screen.findByDisplayValue('Nyeri')).toBeVisible();
    expect(screen.getByLabelText('Bean name')).toHaveDisplayValue('Gatomboya AA');
  });

  test('Retake replaces the values of the first photo', async () => {
    const { pressButton, api } = await renderScan();
    await pressButton('Take photo');
    await pressButton('Retake');
    api.setResponse('POST /scans', buildScanResult({ beanName: 'Kibira Hill' }));

    await pressButton('Take photo');

    expect(await screen.findByDisplayValue('Kibira Hill')).toBeVisible();
  });

  test('going back keeps the scan unless the user discards it', async () => {
    const { pressButton } = await renderScan();
    await pressButton('Take photo');
    await pressButton('Back');

    await pressButton('Keep it');

    expect(await screen.findByLabelText('Roaster')).toHaveDisplayValue('Small Hours');
  });

  test('discarding the scan returns to the logbook', async () => {
    const { pressButton } = await renderScan();
    await pressButton('Take photo');
    await pressButton('Back');

    await pressButton('Discard scan');

    expect(await screen.findByText('No brews yet')).toBeVisible();
  });

  test('Save only opens the bag instead of a new brew', async () => {
    const { pressButton } = await renderScan();
    await pressButton('Take photo');

    await pressButton('Save only');

    expect(await screen.findByText('Nothing brewed yet')).toBeVisible();
  });

  test('the saved bag keeps the barcode and the photo', async () => {
    const { pressButton, store, api } = await renderScan();
    api.holdResponses('POST /brews/sync');
    fireEvent(screen.getByTestId('camera'), 'barcodeRead', '4006381333931');
    await pressButton('Take photo');

    await pressButton('Save and log a brew');
    await screen.findByRole('heading', { name: 'New brew' });

    expect(selectBags(store.getState())).toMatchObject([
      { barcode: '4006381333931', localPhoto: { mediaKey: 'scan-image-key' } },
    ]);
  });
});
