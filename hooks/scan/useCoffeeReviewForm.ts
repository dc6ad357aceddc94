import { useEffect, useRef } from 'react';
import {
  applyRescan,
  fillEmptyFields,
  getScannedValues,
  toBagFormValues,
} from '../../domain/bag/bagForm';
import type { BagRecord } from '../../domain/records';
import type { BagScans } from '../../store/scan/slice';
import { useBagForm, type BagForm } from '../bag/useBagForm';

/** A bag form that starts from a scan or from `sourceBag`, and takes in each later scan. */
export function useCoffeeReviewForm(scans: BagScans, sourceBag: BagRecord | undefined): BagForm {
  const frontResult = scans.front?.result;
  const backResult = scans.back?.result;
  const initialValues = toBagFormValues({ ...sourceBag, roastDate: null });
  const frontValues = frontResult ? getScannedValues(frontResult) : initialValues;
  const bagForm = useBagForm({
    draftKey: sourceBag ? `bag:copy:${sourceBag.id}` : 'bag:new',
    initialValues,
    unsavedValues: scans.front ? frontValues : undefined,
  });
  const { form } = bagForm;
  const scannedValuesRef = useRef(toBagFormValues({}));

  useEffect(() => {
    if (frontResult) {
      const scannedValues = getScannedValues(frontResult);
      form.reset(applyRescan(form.getValues(), scannedValuesRef.current, scannedValues));
      scannedValuesRef.current = scannedValues;
    }
  }, [form, frontResult]);

  useEffect(() => {
    if (backResult) {
      form.reset(fillEmptyFields(form.getValues(), getScannedValues(backResult)));
    }
  }, [form, backResult]);

  return bagForm;
}
