import { renderHookAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { z } from 'zod';
import { buildUser } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { createTestStore, type TestDevice } from '../../dev/testing/createTestStore';
import { PlatformProvider } from '../../platform/PlatformProvider';
import { expireSession, startSession } from '../../store/session/thunks';
import { useDraft } from './useDraft';

const draftSchema = z.object({ notes: z.string() });

async function openDraft({ store, platform }: TestDevice, schema: z.ZodType = draftSchema) {
  const { result, unmountAsync } = await renderHookAsync(() => useDraft('form', schema), {
    wrapper: ({ children }) => (
      <PlatformProvider platform={platform}>
        <Provider store={store}>{children}</Provider>
      </PlatformProvider>
    ),
  });
  await unmountAsync();
  return result.current;
}

async function startDeviceWithDraft() {
  const device = await createTestStore({ platform: createTestPlatform({ isOnline: false }) });
  (await openDraft(device)).saveDraft({ notes: 'Juicy' });
  return device;
}

async function switchSession({ store }: TestDevice, user = buildUser()) {
  await store.dispatch(expireSession());
  await store.dispatch(startSession({ token: 'new-token', user, passwordCleared: false }));
}

test('a draft survives a restart', async () => {
  const device = await createTestStore(await startDeviceWithDraft());

  expect((await openDraft(device)).initialDraft).toEqual({ notes: 'Juicy' });
});

test('a draft survives an expired session', async () => {
  const device = await startDeviceWithDraft();

  await switchSession(device);

  expect((await openDraft(device)).initialDraft).toEqual({ notes: 'Juicy' });
});

test('another user does not see the draft', async () => {
  const device = await startDeviceWithDraft();

  await switchSession(device, buildUser({ id: 'other-user' }));

  expect((await openDraft(device)).initialDraft).toBeNull();
});

test('a cleared draft is gone', async () => {
  const device = await startDeviceWithDraft();

  (await openDraft(device)).clearDraft();

  expect((await openDraft(device)).initialDraft).toBeNull();
});

test('a draft that no longer matches the form is ignored', async () => {
  const device = await startDeviceWithDraft();

  expect((await openDraft(device, z.object({ rating: z.number() }))).initialDraft).toBeNull();
});
