import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import {
  bagDraftSchema,
  bagFormSchema,
  type BagDetails,
  type BagFormValues,
} from '../domain/bagForm';
import { useDraft } from './useDraft';

export type BagFormControl = Control<BagFormValues, unknown, BagDetails>;

interface BagFormOptions {
  draftKey: string;
  initialValues: BagFormValues;
  /** False when `initialValues` are newer than any draft, as after a scan. */
  shouldRestoreDraft?: boolean;
}

export interface BagForm {
  form: UseFormReturn<BagFormValues, unknown, BagDetails>;
  isDraftRestored: boolean;
  /** Deletes the draft and returns the form to `initialValues`. */
  discardDraft: () => void;
  clearDraft: () => void;
}

/** The form behind Coffee review and Edit bag. Every change is kept as a draft. */
export function useBagForm({
  draftKey,
  initialValues,
  shouldRestoreDraft = true,
}: BagFormOptions): BagForm {
  const { initialDraft, saveDraft, clearDraft } = useDraft(draftKey, bagDraftSchema);
  const [restoredDraft, setRestoredDraft] = useState(shouldRestoreDraft ? initialDraft : null);
  const form = useForm({
    resolver: zodResolver(bagFormSchema),
    defaultValues: restoredDraft ?? initialValues,
    mode: 'onChange',
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form, saveDraft],
  );

  function discardDraft(): void {
    form.reset(initialValues);
    clearDraft();
    setRestoredDraft(null);
  }

  return { form, isDraftRestored: restoredDraft !== null, discardDraft, clearDraft };
}
