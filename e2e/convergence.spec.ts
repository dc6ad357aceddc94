import { expect, test } from '@playwright/test';
import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  nat,
  oneof,
  record,
} from 'fast-check';
import type { BagRecord, BrewRecord } from '../domain/records';
import type { User } from '../services/api/generated';
import { selectBagsById, selectBrews } from '../store/records/selectors';
import { selectPendingCount } from '../store/sync/statusSelectors';
import { OPERATIONS, runOperation, type History } from './convergence/operations';
import { SimulatedDevice } from './convergence/simulatedDevice';
import { createTestUser } from './support/accounts';

const DEVICE_COUNT = 3;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const PARAMETERS = {
  seed: Number(process.env.CONVERGENCE_SEED ?? 1),
  numRuns: Number(process.env.CONVERGENCE_RUNS ?? 10),
  endOnFailure: true,
};

interface Step {
  operation: string;
  deviceIndex: number;
  recordIndex: number;
}

interface Logbook {
  bagsById: Record<string, BagRecord>;
  brews: BrewRecord[];
  pendingCount: number;
  reportedErrors: unknown[];
}

interface Outcome {
  history: History;
  deviceLogbooks: Logbook[];
  /** What a new phone restores. */
  serverLogbook: Logbook;
}

const stepsArbitrary = array(
  record({
    operation: oneof(
      ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
        weight,
        arbitrary: constant(name),
      })),
    ),
    deviceIndex: nat(DEVICE_COUNT - 1),
    recordIndex: nat(3),
  }),
  { minLength: 40, maxLength: 80 },
);

function readLogbook(device: SimulatedDevice): Logbook {
  const state = device.getState();
  return {
    bagsById: selectBagsById(state),
    brews: selectBrews(state),
    pendingCount: selectPendingCount(state),
    reportedErrors: device.platform.reportedErrors,
  };
}

/** In the first round every device pushes, and in the second it pulls what the others pushed. */
async function syncAllDevices(devices: SimulatedDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    await device.syncFully();
  }
}

async function runScenario(clockSkewsMs: number[], steps: Step[]): Promise<Outcome> {
  const { token, api } = await createTestUser();
  const session = { token, user: await api.request<User>('GET', '/me'), passwordCleared: false };
  const history: History = {
    createdIds: [],
    deletedBrewIds: [],
    deletedBagIds: [],
    replacedNotes: [],
  };
  try {
    const devices = await Promise.all(
      clockSkewsMs.map(skewMs => SimulatedDevice.start(session, skewMs)),
    );
    for (const device of devices) {
      await runOperation('addBag', device, history);
      await runOperation('addBrew', device, history);
      await device.syncFully();
    }
    for (const { operation, deviceIndex, recordIndex } of steps) {
      const device = devices[deviceIndex];
      if (device !== undefined) {
        await runOperation(operation, device, history, recordIndex);
      }
    }
    await syncAllDevices(devices);
    const newPhone = await SimulatedDevice.start(session);
    await newPhone.syncFully();
    return {
      history,
      deviceLogbooks: devices.map(readLogbook),
      serverLogbook: readLogbook(newPhone),
    };
  } finally {
    SimulatedDevice.stopAll();
  }
}

function checkScenarios(
  possibleSkewsMs: number[],
  checkOutcome: (outcome: Outcome) => void,
): Promise<void> {
  const skewsArbitrary = array(constantFrom(...possibleSkewsMs), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  });
  const property = asyncProperty(skewsArbitrary, stepsArbitrary, async (skewsMs, steps) =>
    checkOutcome(await runScenario(skewsMs, steps)),
  );
  return assert(property, PARAMETERS);
}

const SLOW_CLOCK_SKEWS_MS = [0, -MINUTE_MS, -DAY_MS];
const ANY_CLOCK_SKEWS_MS = [...SLOW_CLOCK_SKEWS_MS, MINUTE_MS, DAY_MS];

test('devices converge after random edits, lost responses, restarts and skewed clocks', async () => {
  await checkScenarios(ANY_CLOCK_SKEWS_MS, ({ deviceLogbooks, serverLogbook }) => {
    for (const logbook of deviceLogbooks) {
      expect(logbook).toEqual({ ...serverLogbook, pendingCount: 0, reportedErrors: [] });
    }
  });
});

test('only deleted records are gone, and every brew keeps its bag', async () => {
  await checkScenarios(ANY_CLOCK_SKEWS_MS, ({ history, serverLogbook: { bagsById, brews } }) => {
    const storedIds = [...Object.keys(bagsById), ...brews.map(brew => brew.id)];
    const missingIds = history.createdIds.filter(
      id => !storedIds.includes(id) && !history.deletedBagIds.includes(id),
    );

    expect(new Set(missingIds)).toEqual(new Set(history.deletedBrewIds));
    expect(brews.filter(brew => !(brew.bagId in bagsById))).toEqual([]);
  });
});

// With a clock that runs ahead, a resent write has the later updatedAt and so wins by design.
test('a replaced value never returns while no clock runs ahead', async () => {
  await checkScenarios(SLOW_CLOCK_SKEWS_MS, ({ history, serverLogbook: { brews } }) => {
    expect(brews.filter(brew => history.replacedNotes.includes(brew.notes))).toEqual([]);
  });
});
