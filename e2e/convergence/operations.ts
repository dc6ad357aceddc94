import { randomUUID } from 'node:crypto';
import { buildBagFields, buildBrewFields } from '../../dev/testing/builders';
import type { BagRecord, BrewFields, BrewRecord } from '../../domain/records';
import {
  bagAdded,
  bagDeleted,
  bagUpdated,
  brewAdded,
  brewDeleted,
  brewUpdated,
} from '../../store/records/actions';
import { selectBags, selectBrews } from '../../store/records/selectors';
import type { SimulatedDevice } from './simulatedDevice';

/** What the user did on all devices together. */
export interface History {
  createdIds: string[];
  deletedBrewIds: string[];
  /** These may or may not be gone, because the deletion of a bag that has brews is ignored. */
  deletedBagIds: string[];
  /** Every write has unique notes. These are the ones that the user saw and then replaced. */
  replacedNotes: (string | null)[];
}

interface Target {
  device: SimulatedDevice;
  history: History;
  /** Undefined while the device has no such record. */
  bag: BagRecord | undefined;
  brew: BrewRecord | undefined;
}

async function addBag({ device, history }: Target): Promise<void> {
  const id = randomUUID();
  history.createdIds.push(id);
  await device.dispatchAction(() => bagAdded(buildBagFields({ id, beanName: id })));
}

async function editBag({ device, bag }: Target): Promise<void> {
  if (bag !== undefined) {
    await device.dispatchAction(() =>
      bagUpdated({ id: bag.id, changes: { beanName: randomUUID() } }),
    );
  }
}

async function deleteBag({ device, history, bag }: Target): Promise<void> {
  if (bag !== undefined) {
    history.deletedBagIds.push(bag.id);
    await device.dispatchAction(() => bagDeleted(bag.id));
  }
}

async function addBrew({ device, history, bag }: Target): Promise<void> {
  if (bag !== undefined) {
    const brew = buildBrewFields({ bagId: bag.id, notes: randomUUID() });
    history.createdIds.push(brew.id);
    await device.dispatchAction(() => brewAdded(brew));
  }
}

async function editBrew(
  { device, history, brew }: Target,
  changes: Partial<BrewFields> = {},
): Promise<void> {
  if (brew !== undefined) {
    history.replacedNotes.push(brew.notes);
    await device.dispatchAction(() =>
      brewUpdated({ id: brew.id, changes: { ...changes, notes: randomUUID() } }),
    );
  }
}

async function deleteBrew({ device, history, brew }: Target): Promise<void> {
  if (brew !== undefined) {
    history.deletedBrewIds.push(brew.id);
    await device.dispatchAction(() => brewDeleted(brew.id));
  }
}

/** `weight` is the relative frequency in generated scenarios. */
export const OPERATIONS: Record<
  string,
  { weight: number; run: (target: Target) => Promise<void> }
> = {
  addBag: { weight: 2, run: addBag },
  editBag: { weight: 1, run: editBag },
  deleteBag: { weight: 2, run: deleteBag },
  addBrew: { weight: 3, run: addBrew },
  editBrew: { weight: 5, run: editBrew },
  moveBrew: { weight: 1, run: target => editBrew(target, target.bag && { bagId: target.bag.id }) },
  makeBrewPublic: { weight: 1, run: target => editBrew(target, { visibility: 'public' }) },
  makeBrewPrivate: { weight: 1, run: target => editBrew(target, { visibility: 'private' }) },
  deleteBrew: { weight: 1, run: deleteBrew },
  goOnline: { weight: 3, run: ({ device }) => device.goOnline() },
  goOffline: { weight: 3, run: ({ device }) => device.goOffline() },
  deliverResponse: { weight: 5, run: ({ device }) => device.deliverResponse() },
  syncFully: { weight: 2, run: ({ device }) => device.syncFully() },
  restart: { weight: 1, run: ({ device }) => device.restart() },
};

/** `recordIndex` counts in creation order, so that a scenario does not depend on the random ids. */
export async function runOperation(
  name: string,
  device: SimulatedDevice,
  history: History,
  recordIndex = 0,
): Promise<void> {
  function pickRecord<Row extends { id: string }>(rows: Row[]): Row | undefined {
    const orderedRows = history.createdIds.flatMap(id => rows.filter(row => row.id === id));
    return orderedRows[recordIndex % rows.length];
  }
  const state = device.getState();
  await OPERATIONS[name]?.run({
    device,
    history,
    bag: pickRecord(selectBags(state)),
    brew: pickRecord(selectBrews(state)),
  });
}
