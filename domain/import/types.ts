import type { BagFields, BrewFields } from '../records';

type Unvalidated<Fields> = Partial<Record<Exclude<keyof Fields, NotImportedField>, unknown>>;

type NotImportedField = 'photoKey' | 'localPhoto' | 'visibility';

/** A bag with Peaberry's field names and the file's values, which can be of any type. */
export interface SourceBag extends Unvalidated<BagFields> {
  id: string;
}

export interface SourceBrew extends Unvalidated<BrewFields> {
  id: string;
  bagId: string;
  /** Lines for values that have no Peaberry field. They follow the notes. */
  detailLines: string[];
}

/** What the reader of each file format produces. Every brew's bag is among `bags`. */
export interface SourceLogbook {
  bags: SourceBag[];
  brews: SourceBrew[];
  maxRating: number;
  /** True when the file looks like part of a larger backup. */
  mayBeIncomplete: boolean;
}

export type AdjustmentKind = 'movedToNotes' | 'fahrenheit' | 'shortened' | 'omitted' | 'filledIn';

/** A value that could not be imported as it was. `description` is text for users. */
export interface Adjustment {
  kind: AdjustmentKind;
  description: string;
}

export interface Converted<Fields> {
  fields: Fields;
  adjustments: Adjustment[];
}
