import { screen, waitFor } from '@testing-library/react-native';
import { buildBag, buildBrew } from '../../dev/testing/builders';
import { getButton } from '../../dev/testing/buttons';
import { renderApp, type RenderAppOptions } from '../../dev/testing/renderApp';
import { selectBags, selectBrews } from '../../store/records/selectors';

const bag = buildBag({ weightG: 250, roastDate: '2026-03-01' });

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 11, 12)));

describe('My bags', () => {
  function renderMyBags(options: RenderAppOptions) {
    return renderApp({ bags: [bag], route: { name: 'MyBags' }, ...options });
  }

  test('a bag shows its remaining grams and cups', async () => {
    await renderMyBags({ brews: [buildBrew()] });

    expect(screen.getByText('232 g left · 12 cups')).toBeOnTheScreen();
  });

  test('bags roasted on one day and added at 08:00 and 22:00 have the same age', async () => {
    const bags = [8, 22].map(hour => ({
      ...bag,
      id: `added-at-${hour}`,
      updatedAt: new Date(2026, 2, 1, hour).toISOString(),
    }));

    await renderMyBags({ bags });

    expect(screen.getAllByText('10 days off roast')).toHaveLength(2);
  });

  test("one tap logs a bag's own last recipe", async () => {
    const { user, store } = await renderMyBags({
      bags: [bag, buildBag({ id: 'other', beanName: 'Tarrazú' })],
      brews: [
        buildBrew({ bagId: 'other', grind: '24' }),
        buildBrew({ grind: '12', brewedAt: '2026-03-09T08:00:00.000Z' }),
      ],
    });

    await user.press(getButton('Quick Log Guji Highlands'));

    expect(selectBrews(store.getState())[0]).toMatchObject({ bagId: bag.id, grind: '12' });
  });

  test('with no brew to copy, logging a bag opens the form', async () => {
    const { user } = await renderMyBags({});

    await user.press(getButton('Quick Log Guji Highlands'));

    expect(screen.getByRole('heading', { name: 'New brew' })).toBeOnTheScreen();
  });

  test('a finished bag is listed under Finished', async () => {
    const { user } = await renderMyBags({
      bags: [{ ...bag, finishedAt: new Date().toISOString() }],
    });

    await user.press(screen.getByRole('tab', { name: 'Finished · 1' }));

    expect(screen.getByText('Finished 11 Mar 2026')).toBeOnTheScreen();
  });
});

describe('Bag detail', () => {
  function renderBagDetail(options: RenderAppOptions = {}) {
    return renderApp({
      bags: [bag],
      route: { name: 'BagDetail', params: { bagId: bag.id } },
      ...options,
    });
  }

  test('a correction to 100 g and an 18 g brew leave 82 g', async () => {
    const { user } = await renderBagDetail({ brews: [buildBrew()] });
    await user.press(getButton('Correct amount'));
    await user.paste(screen.getByLabelText('Coffee left (g)'), '100');
    await user.press(getButton('Save amount'));

    await user.press(getButton('Quick Log'));

    expect(screen.getByText('82 g left')).toBeOnTheScreen();
  });

  test('an empty correction is refused', async () => {
    const { user } = await renderBagDetail();
    await user.press(getButton('Correct amount'));
    await user.clear(screen.getByLabelText('Coffee left (g)'));

    await user.press(getButton('Save amount'));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the weight in grams.');
  });

  test('the best brew is listed before newer ones', async () => {
    await renderBagDetail({
      brews: [
        buildBrew({ rating: 3 }),
        buildBrew({ rating: 5, brewedAt: '2026-03-02T08:00:00.000Z' }),
      ],
    });

    expect(screen.getAllByLabelText(/out of 5 stars/)[0]).toHaveAccessibleName('5 out of 5 stars');
  });

  test('finishing a bag offers to reopen it', async () => {
    const { user } = await renderBagDetail();
    await user.press(getButton('More options'));

    await user.press(getButton(/Finish bag/));

    expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  });

  test('Buy again starts a new bag of the same coffee', async () => {
    const { user } = await renderBagDetail({
      bags: [{ ...bag, finishedAt: new Date().toISOString() }],
    });

    await user.press(getButton('Buy again'));

    expect(await screen.findByDisplayValue('Guji Highlands')).toBeOnTheScreen();
  });

  test('a bag without brews can be deleted', async () => {
    const { user, store } = await renderBagDetail();
    await user.press(getButton('More options'));
    await user.press(getButton('Delete'));

    await user.press(await screen.findByRole('button', { name: 'Delete bag' }));

    await waitFor(() => expect(selectBags(store.getState())).toEqual([]));
  });

  test('a bag with brews cannot be deleted', async () => {
    const { user } = await renderBagDetail({ brews: [buildBrew()] });

    await user.press(getButton('More options'));

    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });
});

describe('bag photo', () => {
  const route = { name: 'BagDetail', params: { bagId: buildBag().id } } as const;

  test('a photo can be added to a bag that was typed in', async () => {
    const { user } = await renderApp({ bags: [buildBag()], route });
    await user.press(screen.getByRole('button', { name: 'More options' }));

    await user.press(await screen.findByRole('button', { name: 'Add a photo' }));

    expect(await screen.findByLabelText('Photo of the bag')).toBeOnTheScreen();
  });

  test('a photo is removed after a confirmation', async () => {
    const { user } = await renderApp({ bags: [buildBag({ photoKey: 'photo-key' })], route });
    await user.press(screen.getByRole('button', { name: 'More options' }));
    await user.press(await screen.findByRole('button', { name: 'Remove photo' }));

    await user.press(await screen.findByRole('button', { name: 'Remove' }));

    await waitFor(() => expect(screen.queryByLabelText('Photo of the bag')).not.toBeOnTheScreen());
  });
});
