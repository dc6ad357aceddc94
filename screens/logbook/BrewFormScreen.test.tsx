import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import {
  chooseTarrazu,
  fillField,
  gujiBrew,
  renderForm,
  restartInForm,
  saveBrew,
  tarrazu,
} from '../../dev/testing/brewFormSteps';
import { buildBrew } from '../../dev/testing/builders';
import { getButton } from '../../dev/testing/buttons';
import { buildCoffee } from '../../dev/testing/catalogBuilders';
import { buildPost } from '../../dev/testing/postBuilders';
import { selectBags } from '../../store/records/selectors';

describe('defaults', () => {
  test("choosing a bag fills that bag's last recipe", async () => {
    const app = await renderForm();

    await chooseTarrazu(app);

    expect(screen.getByLabelText('Grind')).toHaveDisplayValue('12');
  });

  test('choosing a method fills its recipe without overwriting what was typed', async () => {
    const { user } = await renderForm();
    await fillField('Dose', '20');

    await user.press(screen.getByRole('radio', { name: 'Espresso' }));

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('20');
    expect(screen.getByLabelText('Yield')).toHaveDisplayValue('36');
  });

  test('Brew again copies the recipe and leaves time, rating and notes empty', async () => {
    const app = await renderForm({ sourceBrewId: gujiBrew.id });

    expect(await saveBrew(app)).toMatchObject({
      grind: '24',
      timeSec: null,
      rating: null,
      notes: null,
    });
  });

  test('moving a recorded brew to another bag keeps its other fields', async () => {
    const app = await renderForm({ brewId: gujiBrew.id });

    await chooseTarrazu(app);

    const { id, brewedAt, grind, timeSec, rating, notes } = gujiBrew;
    expect(await saveBrew(app)).toMatchObject({
      bagId: tarrazu.id,
      id,
      brewedAt,
      grind,
      timeSec,
      rating,
      notes,
    });
  });

  test('a bag typed in during an edit becomes the bag of the edited brew', async () => {
    const app = await renderForm({ brewId: gujiBrew.id });
    await app.user.press(getButton(/Change coffee/));
    await app.user.press(getButton('Type it in'));
    await screen.findByLabelText('Roaster');
    await fillField('Roaster', 'Small Hours');
    await fillField('Bean name', 'Gatomboya AA');
    await app.user.press(getButton('Save and continue'));

    expect(await saveBrew(app)).toMatchObject({ id: gujiBrew.id });
    expect(screen.getByRole('heading', { name: 'Gatomboya AA' })).toBeOnTheScreen();
  });

  test('the best brew of the bag and method is shown', async () => {
    await renderForm();

    expect(screen.getByText('Best so far: grind 24, 3:05')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('dose 18,5 and water 300 give 18.5 g and 1:16.2', async () => {
    const app = await renderForm();
    await fillField('Dose', '18,5');
    await fillField('Water', '300');

    expect(await saveBrew(app)).toMatchObject({ doseG: 18.5 });
    expect(screen.getByText('1:16.2')).toBeOnTheScreen();
  });

  test('three steps from 18 show 18.3', async () => {
    const { user } = await renderForm();
    const increaseButton = getButton('Increase dose');

    await user.press(increaseButton);
    await user.press(increaseButton);
    await user.press(increaseButton);

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('18.3');
  });

  test('Save is disabled until a coffee is chosen', async () => {
    await renderForm(undefined, { bags: [], brews: [] });

    expect(getButton('Save brew')).toBeDisabled();
  });

  test('a timer backgrounded at 0:20 for 150 s shows 2:50', async () => {
    const { user } = await renderForm();
    await user.press(getButton('Brew timer'));
    await user.press(getButton('Start'));
    await act(() => jest.advanceTimersByTimeAsync(20_000));

    // The clock advances in the background, but no timer callback runs.
    jest.setSystemTime(Date.now() + 150_000);

    await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent('2:50'));
  });

  test('stopping the timer fills the time', async () => {
    const { user } = await renderForm();
    await user.press(getButton('Brew timer'));
    await user.press(getButton('Start'));
    jest.setSystemTime(Date.now() + 28_000);

    await user.press(getButton('Stop and use this time'));

    await waitFor(() => expect(screen.getByLabelText('Time')).toHaveDisplayValue('28 s'));
  });

  test('saving while the timer runs records its time', async () => {
    const app = await renderForm();
    await app.user.press(getButton('Brew timer'));
    await app.user.press(getButton('Start'));
    const restartedApp = await restartInForm(app);
    jest.setSystemTime(Date.now() + 28_000);

    expect(await saveBrew(restartedApp)).toMatchObject({ timeSec: 28 });
  });

  test('suggested and typed flavours are saved once each', async () => {
    const app = await renderForm();
    await app.user.press(screen.getByRole('checkbox', { name: 'Berry' }));
    await app.user.press(getButton('More flavours'));
    await fillField('Your own flavours', 'Fig, berry');
    await app.user.press(getButton('Done'));

    expect(await saveBrew(app)).toMatchObject({ tags: ['Berry', 'Fig'] });
  });

  test('typed flavours are kept when their sheet is dismissed', async () => {
    const app = await renderForm();
    await app.user.press(getButton('More flavours'));
    await fillField('Your own flavours', 'Fig');

    await app.user.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }));

    expect(await saveBrew(app)).toMatchObject({ tags: ['Fig'] });
  });

  test('the coffee card shows the chosen date', async () => {
    const app = await renderForm();
    await app.user.press(getButton(/Brewed on/));

    await fireEventAsync(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date(2026, 2, 10, 6, 45),
    );

    expect(getButton(/^Change coffee/)).toHaveTextContent(/Yesterday, 6:45/);
  });

  test('a chosen date is saved', async () => {
    const brewedAt = '2026-03-11T06:45:00.000Z';
    const app = await renderForm();
    await app.user.press(getButton(/Brewed on/));

    await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', new Date(brewedAt));

    expect(await saveBrew(app)).toMatchObject({ brewedAt });
  });

  test('only the last chosen photo stays on the device', async () => {
    const app = await renderForm();
    await act(async () => app.platform.networkStatus.setOnline(false));
    await app.user.press(getButton('Choose a photo'));
    await app.user.press(getButton('Choose a photo'));

    const brew = await saveBrew(app);

    expect([...app.platform.files.photoFileNames]).toEqual([brew?.localPhoto?.fileName]);
  });
});

describe('visibility', () => {
  test('repeating a public brew gives a private one', async () => {
    const publicBrew = buildBrew({ visibility: 'public' });
    const app = await renderForm({ sourceBrewId: publicBrew.id }, { brews: [publicBrew] });

    expect(await saveBrew(app)).toMatchObject({ visibility: 'private' });
  });

  test("a new brew takes the user's default", async () => {
    const app = await renderForm(undefined, { user: { defaultVisibility: 'public' } });

    expect(await saveBrew(app)).toMatchObject({ visibility: 'public' });
  });

  test('the save button says that the brew will be public', async () => {
    await renderForm(undefined, { user: { defaultVisibility: 'public' } });

    expect(getButton('Save brew publicly')).toBeOnTheScreen();
  });

  test('the switch says what becomes public', async () => {
    const { user } = await renderForm();

    await user.press(screen.getByRole('switch', { name: 'Public' }));

    expect(
      screen.getByText(/Everyone can see the coffee.*Notes and photos stay private/),
    ).toBeOnTheScreen();
  });
});

describe('catalog coffees', () => {
  const coffee = buildCoffee({ roasterName: 'Small Hours', beanName: 'Gatomboya AA' });

  function renderCoffeeForm(response: typeof coffee) {
    const api = createTestApi();
    api.setResponse('GET /coffees/:id', { ...response, recentPosts: [] });
    return renderForm({ coffeeId: response.id }, { api });
  }

  test('a bag of a new coffee is created on save', async () => {
    const app = await renderCoffeeForm(coffee);
    await screen.findByText('Gatomboya AA');
    expect(selectBags(app.store.getState())).toHaveLength(2);

    const brew = await saveBrew(app);

    expect(selectBags(app.store.getState())).toContainEqual(
      expect.objectContaining({ id: brew?.bagId, beanName: 'Gatomboya AA' }),
    );
  });

  test('an open bag of the coffee is reused', async () => {
    const app = await renderCoffeeForm({
      ...coffee,
      roasterName: 'FIELD & KILN',
      beanName: 'Tarrazú',
    });
    await screen.findByRole('button', { name: 'Save brew' });

    expect(await saveBrew(app)).toMatchObject({ bagId: tarrazu.id });
  });

  test('a post supplies its recipe but not its results', async () => {
    const recipe = {
      method: 'aeropress',
      doseG: 14,
      waterG: 210,
      grind: 'fine',
      tempC: 85,
    } as const;
    const post = buildPost({
      coffee,
      brew: { ...buildBrew(recipe), timeSec: 90, rating: 5, coffee },
    });
    const api = createTestApi();
    api.setResponse('GET /posts/:id', post);
    const app = await renderForm({ postId: post.id }, { api });
    await screen.findByText('Gatomboya AA');

    expect(await saveBrew(app)).toMatchObject({ ...recipe, timeSec: null, rating: null });
  });

  test('an unreadable coffee is reported as unavailable', async () => {
    await renderForm({ coffeeId: coffee.id });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
