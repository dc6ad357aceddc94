import { screen } from '@testing-library/react-native';
import {
  fillField,
  guji,
  renderForm,
  restartInForm,
  saveBrew,
  tarrazu,
} from '../../dev/testing/brewFormSteps';
import { getButton } from '../../dev/testing/buttons';

test('typed text survives a restart', async () => {
  const app = await renderForm({ bagId: tarrazu.id });
  await fillField('Notes', 'Half a thought');

  await restartInForm(app);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
});

test('a restored invalid value disables Save', async () => {
  const app = await renderForm();
  await fillField('Dose', '0');

  await restartInForm(app);

  expect(getButton('Save brew')).toBeDisabled();
});

test("another bag's draft is offered, not applied", async () => {
  const app = await renderForm({ bagId: tarrazu.id });
  await fillField('Notes', 'Half a thought');

  await restartInForm(app, { bagId: guji.id });

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  expect(getButton('Resume')).toBeOnTheScreen();
});

test('saving removes the draft', async () => {
  const app = await renderForm();
  await fillField('Notes', 'Saved');
  await saveBrew(app);

  await restartInForm(app);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});

test('Start over removes the draft', async () => {
  const firstRun = await renderForm();
  await fillField('Notes', 'Half a thought');
  const secondRun = await restartInForm(firstRun);

  await secondRun.user.press(getButton('Start over'));
  await restartInForm(secondRun);

  expect(screen.queryByText('We kept your draft.')).not.toBeOnTheScreen();
});
