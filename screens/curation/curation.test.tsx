import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import type { Route } from '../../dev/api/inMemoryApi';
import { pressButton } from '../../dev/testing/buttons';
import { buildCoffee, buildDiscovery, buildRatedCoffee } from '../../dev/testing/catalogBuilders';
import { buildComment, buildPost } from '../../dev/testing/postBuilders';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import type { Collection, ReportCount, ReportQueue } from '../../services/api/generated';

const EMPTY_QUEUE: ReportQueue = { posts: [], comments: [], hiddenPosts: [] };
const reports: ReportCount[] = [
  { reason: 'spam', count: 2 },
  { reason: 'off_topic', count: 1 },
];
const visiblePost = buildPost({ id: 'item-1' });
const hiddenPost = buildPost({ id: 'item-1', status: 'hidden', hiddenReason: 'under_review' });
const comment = buildComment(buildPost(), { id: 'item-1' });
const collection: Collection = {
  id: 'collection-1',
  title: 'Winter warmers',
  startsOn: '2026-12-01',
  endsOn: '2027-02-28',
  coffees: [buildCoffee(), buildCoffee({ id: 'coffee-2', beanName: 'El Mirador' })],
};

function renderCuration(queue: Partial<ReportQueue> = {}, api = createTestApi()) {
  api.setResponse('GET /curation/reports', { ...EMPTY_QUEUE, ...queue });
  api.setResponse('GET /curation/collections', { collections: [collection] });
  api.setResponse('PUT /curation/collections/:id', collection);
  return renderApp({ api, user: { role: 'curator' }, route: { name: 'Curation' } });
}

async function openEditor(buttonName: string | RegExp) {
  const app = await renderCuration();
  await app.user.press(screen.getByRole('tab', { name: 'Collections' }));
  await pressButton(app, buttonName);
  return app;
}

async function saveCollection(app: RenderedApp) {
  await pressButton(app, 'Save collection');
  await screen.findByText('Collection saved');
  return app.api.listRequests('PUT /curation/collections/:id');
}

describe('report queue', () => {
  test('shows a reported post with its reasons and counts', async () => {
    await renderCuration({ posts: [{ post: hiddenPost, reports }] });

    expect(await screen.findByText('Hidden · 3 reports')).toBeVisible();
    expect(screen.getByText('Spam ×2 · Not about coffee ×1')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Reports · 1' })).toBeVisible();
  });

  test.each([
    ['Hide', 'POST /curation/posts/item-1/hide', { posts: [{ post: visiblePost, reports }] }],
    ['Dismiss', 'POST /curation/posts/item-1/restore', { posts: [{ post: visiblePost, reports }] }],
    ['Keep hidden', 'POST /curation/posts/item-1/hide', { posts: [{ post: hiddenPost, reports }] }],
    ['Restore', 'POST /curation/posts/item-1/restore', { posts: [{ post: hiddenPost, reports }] }],
    ['Restore', 'POST /curation/posts/item-1/restore', { hiddenPosts: [hiddenPost] }],
    ['Dismiss', 'POST /curation/comments/item-1/dismiss', { comments: [{ comment, reports }] }],
  ] satisfies [string, Route, Partial<ReportQueue>][])(
    '%s sends %s and reloads the queue',
    async (label, route, queue) => {
      const app = await renderCuration(queue);
      app.api.setHandler(route, () => app.api.setResponse('GET /curation/reports', EMPTY_QUEUE));

      await pressButton(app, label);

      await waitFor(() =>
        expect(screen.queryByRole('button', { name: label })).not.toBeOnTheScreen(),
      );
      expect(app.api.listRequests(route)).toHaveLength(1);
    },
  );

  test('removes a reported comment after a confirmation', async () => {
    const app = await renderCuration({ comments: [{ comment, reports }] });
    app.api.setHandler('DELETE /comments/item-1', () =>
      app.api.setResponse('GET /curation/reports', EMPTY_QUEUE),
    );

    await pressButton(app, 'Remove');
    await pressButton(app, 'Delete');

    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });

  test('offers Retry after a failed load', async () => {
    const api = createTestApi();
    api.failNextRequest('GET /curation/reports');
    const app = await renderCuration({}, api);

    await pressButton(app, 'Retry');

    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });
});

describe('collection editor', () => {
  test('creates a collection with a coffee found by search', async () => {
    const app = await openEditor('New collection');
    app.api.setResponse('GET /discover', buildDiscovery({ coffees: [buildRatedCoffee()] }));
    await app.user.paste(screen.getByLabelText('Title'), ' Kenyan harvest ');
    await pressButton(app, 'Add coffees');
    await app.user.paste(await screen.findByRole('searchbox'), 'gato');
    await pressButton(app, 'Add Gatomboya AA');
    await pressButton(app, 'Done');

    expect(await saveCollection(app)).toMatchObject([
      { body: { title: 'Kenyan harvest', coffeeIds: ['coffee-1'] } },
    ]);
  });

  test('saves the coffees in their new order', async () => {
    const app = await openEditor(/Winter warmers/);

    await pressButton(app, 'Move El Mirador up');

    expect(await saveCollection(app)).toMatchObject([
      { params: { id: collection.id }, body: { coffeeIds: ['coffee-2', 'coffee-1'] } },
    ]);
  });

  test.each([
    [/^Ends/, new Date(2026, 10, 30)],
    [/^Starts/, new Date(2027, 2, 1)],
  ])('shows a field error when the date of %s inverts the range', async (fieldName, date) => {
    const app = await openEditor(/Winter warmers/);

    await pressButton(app, fieldName);
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);

    expect(await screen.findByText('End on or after the start date.')).toBeVisible();
  });

  test('keeps unsaved changes after closing', async () => {
    const app = await openEditor(/Winter warmers/);
    await pressButton(app, 'Remove El Mirador');
    await pressButton(app, 'Close');

    await pressButton(app, /Winter warmers/);

    expect(await screen.findByText('1 coffee')).toBeVisible();
  });

  test('keeps no draft of a collection that was only viewed', async () => {
    const app = await openEditor(/Winter warmers/);
    await pressButton(app, 'Close');

    await pressButton(app, /Winter warmers/);

    await screen.findByRole('button', { name: 'Save collection' });
    expect(screen.queryByText('We kept your draft.')).toBeNull();
  });

  test('deletes a collection after a confirmation', async () => {
    const app = await openEditor(/Winter warmers/);
    app.api.setHandler('DELETE /curation/collections/collection-1', () =>
      app.api.setResponse('GET /curation/collections', { collections: [] }),
    );

    await pressButton(app, 'Delete collection');
    await pressButton(app, 'Delete');

    expect(await screen.findByText('No collections yet')).toBeVisible();
  });
});
