import { API_URL } from '../../e2e/support/targetStack';
import type { Coffee, Post, Session } from '../../services/api/generated';
import { ApiClient } from '../apiClient';
import { deriveId } from '../seed/seedValues';
import { getTestEmail, TEST_PASSWORD } from '../seed/testLogins';

export const OPEN_BAG_ID = deriveId('maya/Guji Hambela');
export const FINISHED_BAG_ID = deriveId('maya/Las Nubes Honey');
export const PUBLIC_BREW_ID = deriveId(`${OPEN_BAG_ID}/0`);
export const PRIVATE_BREW_ID = deriveId(`${deriveId('maya/Gatomboya AA')}/0`);
export const COLLECTION_ID = deriveId('Comfort cups');
export const OWN_POST_ID = deriveId(
  'Hotter water opened this right up. Best cup of the bag so far.',
);
export const POST_ID = deriveId(
  'Finally dialled this in. Two degrees hotter and it tastes like blueberry jam.',
);

export type SamplePost = Post & { coffee: Coffee };

const sessionsByHandle = new Map<string, Session>();

export async function getSession(handle: string): Promise<Session> {
  const credentials = { email: getTestEmail(handle), password: TEST_PASSWORD };
  const session =
    sessionsByHandle.get(handle) ??
    (await new ApiClient(API_URL).request<Session>('POST', '/auth/signin', credentials));
  sessionsByHandle.set(handle, session);
  return session;
}

export async function fetchAsMaya<Result>(path: string): Promise<Result> {
  const { token } = await getSession('maya');
  return new ApiClient(API_URL, token).request('GET', path);
}

/** The server generates the ids of users, coffees and roasters. This post holds one of each. */
export function fetchSamplePost(): Promise<SamplePost> {
  return fetchAsMaya(`/posts/${POST_ID}`);
}
