import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import type { ProfileValues } from '../../domain/account/account';
import {
  useHandleAvailability,
  type HandleAvailability,
} from '../../hooks/account/useHandleAvailability';
import { getErrorCodeText } from '../../services/api/errorText';

const AVAILABILITY_INDICATORS: Partial<Record<HandleAvailability, ReactNode>> = {
  checking: <Spinner />,
  available: <Icon icon={Check} tone="success" label="Available" />,
};

interface HandleFieldProps {
  control: Control<ProfileValues, unknown, ProfileValues>;
  onSubmitEditing: () => void;
}

export function HandleField({ control, onSubmitEditing }: HandleFieldProps): ReactElement {
  const availability = useHandleAvailability(useWatch({ control, name: 'handle' }));
  return (
    <FormTextField
      control={control}
      name="handle"
      label="Handle"
      hint="3 to 20 letters, digits or underscores."
      error={availability === 'taken' ? getErrorCodeText('handle_taken') : undefined}
      trailing={AVAILABILITY_INDICATORS[availability]}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmitEditing}
    />
  );
}
