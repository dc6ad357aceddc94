import { screen, waitFor } from '@testing-library/react-native';
import { buildBag, buildBrew } from '../../dev/testing/builders';
import { renderApp } from '../../dev/testing/renderApp';
import { bagUpdated } from '../../store/records/actions';
import { selectBags } from '../../store/records/selectors';

const bag = buildBag();
const route = { name: 'EditBag', params: { bagId: bag.id } } as const;

test('saving renames the bag', async () => {
  const { user, store } = await renderApp({ bags: [bag], route });
  await user.paste(screen.getByLabelText('Bean name'), 'Guji Hambela');

  await user.press(screen.getByRole('button', { name: 'Save bag' }));

  await waitFor(() =>
    expect(selectBags(store.getState())).toMatchObject([{ id: bag.id, beanName: 'Guji Hambela' }]),
  );
});

test('a draft does not revert a field that was saved after it', async () => {
  const { user, store, api, platform } = await renderApp({ bags: [bag], route });
  await user.paste(screen.getByLabelText('Bean name'), 'Guji Hambela');
  await screen.unmountAsync();
  store.dispatch(bagUpdated({ id: bag.id, changes: { weightG: 340 } }));

  await renderApp({ api, platform, route });

  expect(screen.getByLabelText('Bean name')).toHaveDisplayValue('Guji Hambela');
  expect(screen.getByLabelText('Bag size in grams')).toHaveDisplayValue('340');
});

test('the form says that renaming changes public brews', async () => {
  await renderApp({ brews: [buildBrew({ visibility: 'public' }), buildBrew()], route });

  expect(screen.getByText(/shown on 1 public brew\./)).toBeVisible();
});

test('a deleted bag is no longer available', async () => {
  await renderApp({ route });

  expect(screen.getByText('No longer available')).toBeVisible();
});
