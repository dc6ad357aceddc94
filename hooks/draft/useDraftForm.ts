import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { z, type ZodType } from 'zod';
import { useDraft } from './useDraft';

interface DraftFormOptions<Values extends FieldValues, Output> extends Pick<
  UseFormProps<Values, unknown, Output>,
  'resolver' | 'mode'
> {
  draftKey: string;
  /** Checks the shape of a stored draft, whose values need not be valid. */
  draftSchema: ZodType<Values>;
  initialValues: Values & DefaultValues<Values>;
  /** Unsaved values that are newer than any draft. The form opens with them instead. */
  unsavedValues?: Values;
}

export interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  isDraftRestored: boolean;
  /** Deletes the draft and returns the form to `initialValues`. */
  discardDraft: () => void;
  clearDraft: () => void;
}

function pickChangedFields(values: FieldValues, baseValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[field]),
    ),
  );
}

/**
 * A form that stores every change as a draft. Reopening it restores only the fields that the user
 * changed, so an old draft cannot revert what was saved in the meantime.
 */
export function useDraftForm<Values extends FieldValues, Output>({
  draftKey,
  draftSchema,
  initialValues,
  unsavedValues,
  ...formOptions
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const { initialDraft, saveDraft, clearDraft } = useDraft(
    draftKey,
    z.object({ values: draftSchema, baseValues: draftSchema }),
  );
  const [baseValues] = useState(initialValues);
  const [restoredFields, setRestoredFields] = useState(() =>
    initialDraft && !unsavedValues
      ? pickChangedFields(initialDraft.values, initialDraft.baseValues)
      : {},
  );
  const form = useForm<Values, unknown, Output>({
    ...formOptions,
    defaultValues: { ...baseValues, ...restoredFields, ...unsavedValues },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft({ values, baseValues }),
      }),
    [form, saveDraft, baseValues],
  );

  function discardDraft(): void {
    form.reset(baseValues);
    clearDraft();
    setRestoredFields({});
  }

  const isDraftRestored = Object.keys(restoredFields).length > 0;
  return { form, isDraftRestored, discardDraft, clearDraft };
}
