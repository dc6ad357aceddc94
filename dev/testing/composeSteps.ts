import { screen } from '@testing-library/react-native';
import type { BrewRecord } from '../../domain/records';
import { createTestApi } from '../api/createTestApi';
import { addPostRoutes } from '../api/postRoutes';
import { pressButton } from './buttons';
import { buildPost } from './postBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export const POST_TEXT = 'Text of my post';

export async function renderCompose({
  api = createTestApi(),
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  addPostRoutes(api, { posts: [buildPost({ text: 'Text of the top post' })] });
  const app = await renderApp({ api, route: { name: 'Compose' }, ...options });
  await app.user.paste(screen.getByLabelText('Post text'), POST_TEXT);
  return app;
}

export function composeExperience(
  brew: BrewRecord,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderCompose({
    brews: [brew],
    route: { name: 'Compose', params: { brewId: brew.id } },
    ...options,
  });
}

export async function composeDiscussion(): Promise<RenderedApp> {
  const app = await renderCompose();
  await app.user.press(screen.getByRole('tab', { name: 'Discussion' }));
  return app;
}

export async function addPhoto(app: RenderedApp): Promise<void> {
  app.platform.photoPicker.pickPhoto.mockResolvedValue('file:///tmp/cup.jpg');
  await pressButton(app, 'Add a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
}

export function listSentPosts({ api }: RenderedApp): unknown[] {
  return api.listRequests('POST /posts').map(request => request.body);
}
