import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../services/api/apiError';
import type { ScanResult } from '../../services/api/generated';

/** One photo and the outcome of reading it: either `result` or `error` is set. */
export interface Scan {
  id: string;
  photoUri: string;
  barcode: string | null;
  result: ScanResult | null;
  error: ApiError | null;
}

/** The photos of the bag that Coffee review is showing. */
export interface BagScans {
  front: Scan | null;
  back: Scan | null;
}

const initialState: BagScans = { front: null, back: null };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    frontScanned: (_state, action: PayloadAction<Scan>) => ({ front: action.payload, back: null }),
    backScanned: (state, action: PayloadAction<Scan>) => {
      state.back = action.payload;
    },
  },
});

export const { frontScanned, backScanned } = scanSlice.actions;
