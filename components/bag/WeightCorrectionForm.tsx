import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { weightCorrectionSchema } from '../../domain/bag/bagInventory';
import { formatDecimal } from '../../domain/values/numbers';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';

interface WeightCorrectionFormProps {
  initialWeightG: number | null;
  onSubmit: (remainingG: number) => void;
}

export function WeightCorrectionForm({
  initialWeightG,
  onSubmit,
}: WeightCorrectionFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(weightCorrectionSchema),
    defaultValues: { remainingG: formatDecimal(initialWeightG) },
  });
  const submitForm = (): void => void handleSubmit(({ remainingG }) => onSubmit(remainingG))();

  return (
    <>
      <FormTextField
        control={control}
        name="remainingG"
        label="Coffee left (g)"
        hint="Your next brews count down from this amount."
        inputMode="decimal"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Save amount" onPress={submitForm} />
    </>
  );
}
