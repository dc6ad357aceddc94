import {
  buildBackup,
  buildBackupBean,
  buildBackupBrew,
  buildBackupPreparation,
  buildConfig,
} from '../../../dev/testing/beanconquerorBackup';
import { planImport } from '../../../dev/testing/planImport';
import { formatRatio } from '../../brew/ratio';
import type { JsonObject } from '../../values/json';

const ESPRESSO = { PREPARATION: [buildBackupPreparation({ style_type: 'ESPRESSO' })] };

function importBrew(fields: JsonObject, collections: JsonObject = {}) {
  const plan = planImport(buildBackup({ BREWS: [buildBackupBrew(fields)], ...collections }));
  return { ...plan.brews[0], warningKinds: plan.warnings.map(warning => warning.kind) };
}

function importBean(fields: JsonObject, collections: JsonObject = {}) {
  const plan = planImport(buildBackup({ BEANS: [buildBackupBean(fields)], ...collections }));
  return { ...plan.bags[0], warningKinds: plan.warnings.map(warning => warning.kind) };
}

describe('brews', () => {
  test('every field is mapped, and the brew is private', () => {
    const brew = importBrew({
      grind_size: 22,
      brew_temperature: 93.6,
      brew_time: 18,
      brew_time_milliseconds: 574,
      rating: 4,
      note: ' Juicy ',
      cupped_flavor: { custom_flavors: ['Peach', 'peach'] },
    });

    expect(brew).toMatchObject({
      method: 'pour_over',
      brewedAt: '2024-01-20T08:00:00.000Z',
      doseG: 18,
      waterG: 300,
      grind: '22',
      tempC: 94,
      timeSec: 19,
      rating: 4,
      tags: ['Peach'],
      notes: 'Juicy',
      visibility: 'private',
      warningKinds: [],
    });
  });

  test.each([0, '0', '', null, undefined])('%p means not entered', value => {
    const brew = importBrew({
      grind_weight: value,
      brew_temperature: value,
      brew_time: value,
      grind_size: value,
    });

    expect(brew).toMatchObject({
      doseG: null,
      tempC: null,
      timeSec: null,
      grind: null,
      warningKinds: [],
    });
  });

  test.each(['18.5', '18,5', ' 18.5 '])('the dose %p is 18.5 g', dose => {
    expect(importBrew({ grind_weight: dose }).doseG).toBe(18.5);
  });

  test.each([
    [7, 10, 3.5],
    [73, 100, 3.5],
    [3.75, 5, 4],
    [1, 100, 0.5],
    ['7', '10', 3.5],
    [0, 10, null],
    [-1, 10, null],
  ])('a rating of %p out of %p becomes %p', (rating, maxRating, expected) => {
    const brew = importBrew({ rating }, { SETTINGS: [{ brew_rating: maxRating }] });

    expect(brew).toMatchObject({ rating: expected, warningKinds: [] });
  });

  test('an espresso without a dose uses the weight before grinding and the beverage', () => {
    const { doseG = null, waterG = null } = importBrew(
      { grind_weight: 0, bean_weight_in: 18, brew_beverage_quantity: 36 },
      ESPRESSO,
    );

    expect(formatRatio({ doseG, waterG })).toBe('1:2.0');
  });

  test('a date in milliseconds is recognized', () => {
    const brew = importBrew({ config: buildConfig('brew-1', 1_706_774_400_000) });

    expect(brew.brewedAt).toBe('2024-02-01T08:00:00.000Z');
  });

  test('an old espresso record has its yield in brew_quantity', () => {
    expect(importBrew({ brew_quantity: 40, brew_beverage_quantity: 0 }, ESPRESSO).waterG).toBe(40);
  });

  test('a filter brew uses the water poured and notes the beverage', () => {
    expect(importBrew({ brew_beverage_quantity: 260 })).toMatchObject({
      waterG: 300,
      notes: 'In the cup: 260 g',
    });
  });

  test('a temperature of 200 is read as Fahrenheit, with a warning', () => {
    expect(importBrew({ brew_temperature: 200 })).toMatchObject({
      tempC: 93,
      warningKinds: ['fahrenheit'],
    });
  });

  test.each([
    [{ rating: 73 }, 'rating', 'Rating: 73'],
    [{ grind_weight: 250 }, 'doseG', 'Dose: 250'],
    [{ grind_weight: 'a scoop' }, 'doseG', 'Dose: a scoop'],
    [{ brew_quantity: -573.1 }, 'waterG', 'Water: -573.1'],
    [{ brew_quantity: '1,250' }, 'waterG', 'Water: 1,250'],
    [{ brew_temperature: 213 }, 'tempC', 'Temperature: 213'],
    [{ brew_time: 90_000 }, 'timeSec', 'Time: 90000'],
    [{ grind_size: 'x'.repeat(41) }, 'grind', `Grind: ${'x'.repeat(41)}`],
  ])('%j moves to the notes and is counted', (fields, field, notes) => {
    expect(importBrew(fields)).toMatchObject({
      [field]: null,
      notes,
      warningKinds: ['movedToNotes'],
    });
  });

  test("the user's note precedes moved values and the equipment", () => {
    const brew = importBrew(
      { note: 'Juicy', rating: 30, mill: 'mill-1' },
      {
        PREPARATION: [buildBackupPreparation({ type: 'V60', name: 'UFO Dripper' })],
        MILL: [{ config: buildConfig('mill-1'), name: 'C40' }],
      },
    );

    expect(brew.notes).toBe('Juicy\n\nRating: 30\nBrewer: UFO Dripper\nGrinder: C40');
  });

  test('notes are cut at 2,000 code points and counted', () => {
    expect(importBrew({ note: '🍑'.repeat(2001) })).toMatchObject({
      notes: '🍑'.repeat(2000),
      warningKinds: ['shortened'],
    });
  });

  test('flavours past the tenth move to the notes', () => {
    const brew = importBrew({ cupped_flavor: { custom_flavors: [...'abcdefghijk'] } });

    expect(brew).toMatchObject({ tags: [...'abcdefghij'], notes: 'Flavour: k' });
  });

  test('locations and settings are not imported', () => {
    const brew = importBrew(
      { coordinates: { latitude: 52.3731 } },
      { SETTINGS: [{ cloud_ai_api_key: 'secret' }] },
    );

    expect(JSON.stringify(brew)).not.toMatch(/52\.3731|secret/);
  });

  test.each([
    [{ type: 'V60', style_type: 'ESPRESSO' }, 'espresso'],
    [{ type: 'FLAIR' }, 'espresso'],
    [{ type: 'DECENT_ESPRESSO', style_type: 'POUR OVER' }, 'pour_over'],
    [{ type: 'HARIO_SWITCH', style_type: 'FULL_IMMERSION' }, 'pour_over'],
    [{ type: 'BIALETTI', style_type: 'PERCOLATION' }, 'moka'],
    [{ type: 'MOCCA_MASTER', style_type: 'POUR OVER' }, 'other'],
    [{ type: 'CUSTOM_PREPARATION', style_type: 'POUR OVER' }, 'pour_over'],
    [{ type: 'CUSTOM_PREPARATION', style_type: 'FULL_IMMERSION' }, 'other'],
    [{ name: 'Profitec Pro 500' }, 'espresso'],
    [{ name: 'Siebträger' }, 'espresso'],
    [{ name: 'Aeropress' }, 'aeropress'],
    [{ name: 'Grandma’s pot' }, 'other'],
  ])('the preparation %j is %s', (preparation, expected) => {
    expect(importBrew({}, { PREPARATION: [buildBackupPreparation(preparation)] }).method).toBe(
      expected,
    );
  });
});

describe('beans', () => {
  test('every field is mapped, and a blend lists its countries', () => {
    const bag = importBean({
      roaster: 'Café Øst ',
      roast: 'CITY_ROAST',
      weight: '250',
      ean_article_number: '4006381333931',
      bean_information: [
        { country: 'Brazil', region: 'Cerrado' },
        { country: 'Perú' },
        { country: 'brazil' },
        {},
      ],
    });

    expect(bag).toMatchObject({
      roasterName: 'Café Øst',
      beanName: 'La Peña',
      originCountry: 'Brazil, Perú',
      originRegion: 'Cerrado',
      roastLevel: 'medium',
      weightG: 250,
      barcode: '4006381333931',
      finishedAt: null,
      warningKinds: [],
    });
  });

  test('a bean from 2020 has its country and process on the record', () => {
    expect(importBean({ country: 'Kenya', processing: 'Washed' })).toMatchObject({
      originCountry: 'Kenya',
      process: 'washed',
    });
  });

  test.each([
    ['Anaerobic Washed', 'anaerobic'],
    ['Anaeróbico', 'anaerobic'],
    ['Pulped natural', 'honey'],
    ['Lavé', 'washed'],
    ['Unwashed', 'natural'],
    ['Thermal shock', 'other'],
    ['', null],
  ])('the processing %p is %p', (processing, expected) => {
    expect(importBean({ bean_information: [{ processing }] }).process).toBe(expected);
  });

  test.each([
    new Date(2024, 0, 8, 0, 0).toISOString(),
    new Date(2024, 0, 8, 23, 59).toISOString(),
    '2024-01-08T00:30:00+13:00',
    '2024-01-08',
    '2024/01/08',
    '08.01.2024',
    '8 Jan 2024',
    'January 8, 2024',
  ])('the roast date %s is 8 January', roastingDate => {
    expect(importBean({ roastingDate }).roastDate).toBe('2024-01-08');
  });

  test.each(['14/03/2024', '03/14/2024'])('the roast date %s has one reading', roastingDate => {
    expect(importBean({ roastingDate }).roastDate).toBe('2024-03-14');
  });

  test('a line break in a name becomes a space', () => {
    expect(importBean({ name: 'La Peña\r\nLot 7' }).beanName).toBe('La Peña Lot 7');
  });

  test('an ambiguous roast date is left out, with a warning', () => {
    expect(importBean({ roastingDate: '01/02/2024' })).toMatchObject({
      roastDate: null,
      warningKinds: ['omitted'],
    });
  });

  test('a finished bean is finished at its last brew', () => {
    const BREWS = [buildBackupBrew({ config: buildConfig('brew-1', 1_706_774_400) })];

    expect(importBean({ finished: true }, { BREWS }).finishedAt).toBe('2024-02-01T08:00:00.000Z');
  });

  test('coffee that stayed in the grinder is taken from the bag', () => {
    const BREWS = [buildBackupBrew({ grind_weight: 17.6, bean_weight_in: 18 })];

    expect(importBean({ weight: 250 }, { BREWS }).weightAdjustmentG).toBe(-0.4);
  });

  test('a missing roaster gets a placeholder, with a warning', () => {
    expect(importBean({ roaster: '' })).toMatchObject({
      roasterName: 'Unknown roaster',
      warningKinds: ['filledIn'],
    });
  });

  test('a brew whose bean is missing gets a placeholder bag', () => {
    const { bags, brews } = planImport(buildBackup({ BEANS: undefined }));

    expect(bags).toMatchObject([{ id: brews[0]?.bagId, beanName: 'Unknown coffee' }]);
  });

  test('a bean without brews is kept', () => {
    expect(planImport(buildBackup({ BREWS: undefined })).bags).toHaveLength(1);
  });
});
