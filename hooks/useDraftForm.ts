import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { useDraft } from './useDraft';

interface DraftFormOptions<Values extends FieldValues, Output> extends Pick<
  UseFormProps<Values, unknown, Output>,
  'resolver' | 'mode'
> {
  draftKey: string;
  /** Checks the shape of a stored draft, whose values need not be valid. */
  draftSchema: ZodType<Values>;
  initialValues: Values & DefaultValues<Values>;
  /** False when `initialValues` are newer than any draft. */
  shouldRestoreDraft?: boolean;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  isDraftRestored: boolean;
  /** Deletes the draft and returns the form to `initialValues`. */
  discardDraft: () => void;
  clearDraft: () => void;
}

/** A form that stores every change as a draft, and starts from that draft when reopened. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftKey,
  draftSchema,
  initialValues,
  shouldRestoreDraft = true,
  ...formOptions
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const { initialDraft, saveDraft, clearDraft } = useDraft(draftKey, draftSchema);
  const [restoredDraft, setRestoredDraft] = useState(shouldRestoreDraft ? initialDraft : null);
  const form = useForm<Values, unknown, Output>({
    ...formOptions,
    defaultValues: { ...initialValues, ...restoredDraft },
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
