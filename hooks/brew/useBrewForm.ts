import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { CoffeeNames } from '../../domain/bag/bag';
import {
  brewFormSchema,
  type BrewFormOutput,
  type BrewFormValues,
  type DefaultedField,
} from '../../domain/brew/brewForm';
import {
  applyLogbookDefaults,
  buildInitialValues,
  type BrewFormSource,
} from '../../domain/brew/brewFormDefaults';
import { usePlatform } from '../../platform/PlatformProvider';
import type { BrewMethod, Visibility } from '../../services/api/generated';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDefaultVisibility } from '../../store/logbook/selectors';
import { saveBrew } from '../../store/logbook/thunks';
import { selectBrews } from '../../store/records/selectors';
import { useRecentBags } from '../bag/useRecentBags';
import { useBrewDraft } from './useBrewDraft';

interface BrewFormState {
  control: Control<BrewFormValues, unknown, BrewFormOutput>;
  values: BrewFormValues;
  /** Null until a coffee is chosen, and when the chosen bag has been deleted. */
  coffee: CoffeeNames | null;
  /** The visibility that the brew gets unless the user changes it. */
  initialVisibility: Visibility;
  canSave: boolean;
  /** `available` means that a draft from another source exists and has not been applied. */
  draftStatus: 'none' | 'restored' | 'available';
  restoreDraft: () => void;
  discardDraft: () => void;
  selectBag: (bagId: string) => void;
  selectMethod: (method: BrewMethod) => void;
  markFieldEdited: (field: DefaultedField) => void;
  submitForm: () => void;
}

export function useBrewForm(
  source: BrewFormSource,
  onSaved: (brewId: string) => void,
): BrewFormState {
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const bags = useRecentBags();
  const brews = useAppSelector(selectBrews);
  const defaultVisibility = useAppSelector(selectDefaultVisibility);
  const { storedValues, matchesSource, writeDraft, releaseDraft } = useBrewDraft(source);

  // The id is fixed when the form opens, so a repeated tap on Save updates the same brew.
  const [brewId] = useState(() => (source.kind === 'edit' ? source.brew.id : createUuid()));
  const [initialValues] = useState(() => buildInitialValues(source, bags, brews));
  const [draftStatus, setDraftStatus] = useState<BrewFormState['draftStatus']>(() => {
    if (storedValues === null) {
      return 'none';
    }
    return matchesSource ? 'restored' : 'available';
  });

  const { control, formState, getValues, handleSubmit, reset, setValue, trigger } = useForm({
    resolver: zodResolver(brewFormSchema),
    mode: 'onChange',
    defaultValues: (matchesSource ? storedValues : null) ?? initialValues,
  });
  const values = useWatch({
    control,
    compute: (formValues: BrewFormValues) => ({ ...formValues }),
  });

  // A restored draft can be invalid.
  useEffect(() => void trigger(), [trigger]);

  // A draft from another source is left in storage until this form has a change of its own.
  const ownsDraftRef = useRef(matchesSource);
  const persistValues = useEffectEvent((currentValues: BrewFormValues) => {
    const hasChanges = JSON.stringify(currentValues) !== JSON.stringify(initialValues);
    ownsDraftRef.current ||= hasChanges;
    if (ownsDraftRef.current) {
      writeDraft(hasChanges ? currentValues : null);
    }
  });
  useEffect(() => persistValues(values), [values]);

  function replaceValues(nextValues: BrewFormValues): void {
    reset(nextValues, { keepErrors: true, keepFieldsRef: true });
    void trigger();
  }

  function markFieldEdited(field: DefaultedField): void {
    setValue('editedFields', [...new Set([...getValues('editedFields'), field])]);
  }

  function saveOutput(output: BrewFormOutput): void {
    dispatch(saveBrew(brewId, output));
    if (ownsDraftRef.current) {
      releaseDraft();
    }
    haptics.playEffect('success');
    onSaved(brewId);
  }

  const coffee =
    values.bagId === null
      ? values.catalogCoffee
      : (bags.find(bag => bag.id === values.bagId) ?? null);

  return {
    control,
    values,
    coffee,
    initialVisibility: source.kind === 'edit' ? source.brew.visibility : defaultVisibility,
    canSave: coffee !== null && Object.keys(formState.errors).length === 0,
    draftStatus,
    restoreDraft: () => {
      replaceValues(storedValues ?? initialValues);
      setDraftStatus('restored');
    },
    discardDraft: () => {
      replaceValues(initialValues);
      setDraftStatus('none');
    },
    selectBag: bagId => replaceValues(applyLogbookDefaults({ ...getValues(), bagId }, bags, brews)),
    selectMethod: method => {
      markFieldEdited('method');
      if (method !== getValues('method')) {
        replaceValues(applyLogbookDefaults({ ...getValues(), method }, bags, brews));
      }
    },
    markFieldEdited,
    submitForm: () => void handleSubmit(saveOutput)(),
  };
}
