import { zodResolver } from '@hookform/resolvers/zod';
import type { Control } from 'react-hook-form';
import {
  bagDraftSchema,
  bagFormSchema,
  type BagDetails,
  type BagFormValues,
} from '../../domain/bag/bagForm';
import { useDraftForm, type DraftForm } from '../draft/useDraftForm';

export type BagForm = DraftForm<BagFormValues, BagDetails>;
export type BagFormControl = Control<BagFormValues, unknown, BagDetails>;

interface BagFormOptions {
  draftKey: string;
  initialValues: BagFormValues;
  unsavedValues?: BagFormValues;
}

/** The form behind Coffee review and Edit bag. */
export function useBagForm(options: BagFormOptions): BagForm {
  return useDraftForm({
    ...options,
    draftSchema: bagDraftSchema,
    resolver: zodResolver(bagFormSchema),
    mode: 'onChange',
  });
}
