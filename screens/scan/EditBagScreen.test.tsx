import { screen, waitFor } from '@testing-library/react-native';
import { buildBag, buildBrew } from '../../dev/testing/builders';
import { renderApp } from '../../dev/testing/renderApp';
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

test('the form says that renaming changes public brews', async () => {
  await renderApp({ brews: [buildBrew({ visibility: 'public' }), buildBrew()], route });

  expect(screen.getByText(/shown on 1 public brew\./)).toBeVisible();
});

test('a deleted bag is no longer available', async () => {
  await renderApp({ route });

  expect(screen.getByText('No longer available')).toBeVisible();
});
