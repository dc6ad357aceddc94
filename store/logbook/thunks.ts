import { v4 as createUuid } from 'uuid';
import { buildNewBag, findOpenBag } from '../../domain/bag/bag';
import type { BrewFormOutput } from '../../domain/brew/brewForm';
import { getElapsedSec } from '../../domain/brew/timer';
import { buildPhotoFields } from '../../domain/records';
import { bagAdded, brewAdded, brewUpdated } from '../records/actions';
import { selectBrewById } from '../records/selectors';
import type { AppThunk } from '../types';
import { selectDefaultVisibility, selectRecentBags } from './selectors';

/** Returns the selected bag's id, else that of an open or new bag of `catalogCoffee`. */
function resolveBagId({ bagId, catalogCoffee }: BrewFormOutput): AppThunk<string> {
  return (dispatch, getState) => {
    if (bagId !== null) {
      return bagId;
    }
    if (catalogCoffee === null) {
      throw new Error('saveBrew was called with neither bagId nor catalogCoffee');
    }
    const openBag = findOpenBag(selectRecentBags(getState()), catalogCoffee);
    if (openBag !== undefined) {
      return openBag.id;
    }
    const newBag = buildNewBag(createUuid(), catalogCoffee);
    dispatch(bagAdded(newBag));
    return newBag.id;
  };
}

/** Updates the brew with `id`, or adds it if there is none. */
export function saveBrew(id: string, output: BrewFormOutput): AppThunk<void> {
  return (dispatch, getState) => {
    const { brewedAt, visibility, photoChange, timerStartedAtMs } = output;
    const timerSec = timerStartedAtMs === null ? null : getElapsedSec(timerStartedAtMs, Date.now());
    const changes = {
      bagId: dispatch(resolveBagId(output)),
      method: output.method,
      doseG: output.doseG,
      waterG: output.waterG,
      grind: output.grind,
      tempC: output.tempC,
      timeSec: output.timeSec ?? timerSec,
      rating: output.rating,
      tags: output.tags,
      notes: output.notes,
      ...(brewedAt !== null && { brewedAt }),
      ...(visibility !== null && { visibility }),
      ...(photoChange !== null && buildPhotoFields(photoChange.fileName)),
    };
    if (selectBrewById(getState(), id) !== undefined) {
      dispatch(brewUpdated({ id, changes }));
      return;
    }
    dispatch(
      brewAdded({
        id,
        brewedAt: new Date().toISOString(),
        visibility: selectDefaultVisibility(getState()),
        ...buildPhotoFields(null),
        ...changes,
      }),
    );
  };
}
