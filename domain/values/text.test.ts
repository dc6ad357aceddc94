import { attachUnits } from './text';

test('attachUnits joins each number to its unit and leaves other spaces', () => {
  expect(attachUnits('Pour over · 1:15.6 · 18 g · 94 °C')).toBe(
    'Pour over · 1:15.6 · 18\u00A0g · 94\u00A0°C',
  );
});
