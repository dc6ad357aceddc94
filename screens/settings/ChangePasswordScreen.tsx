import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastContext';
import { buildPasswordChangeSchema } from '../../domain/account/account';
import { useAccountUpdates } from '../../hooks/account/useAccountUpdates';
import { useSession } from '../../hooks/account/useSession';
import type { ScreenProps } from '../../navigation/types';
import { currentPasswordInputProps, newPasswordInputProps } from '../auth/inputPresets';
import { SubmitError } from '../SubmitError';
import { useCloseScreen } from '../useCloseScreen';
import { useFormSubmit } from '../useFormSubmit';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const hasPassword = useSession().user?.hasPassword ?? true;
  const { setPassword } = useAccountUpdates();
  const { showToast } = useToast();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: zodResolver(buildPasswordChangeSchema(hasPassword)),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, async values => {
    await setPassword(hasPassword ? values : { newPassword: values.newPassword });
    showToast({ message: 'Password saved' });
    closeScreen();
  });

  return (
    <Screen
      header={
        <NavigationBar
          title={hasPassword ? 'Change password' : 'Set a password'}
          onBack={navigation.goBack}
        />
      }
    >
      {hasPassword && (
        <FormTextField
          {...currentPasswordInputProps}
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out and we'll e-mail you a code."
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        {...newPasswordInputProps}
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <Notice variant="neutral" message="Saving signs you out on your other devices." />
      <SubmitError error={submitError} onRetry={submitForm} />
      <Button label="Save password" loading={isSubmitting} onPress={submitForm} className="mt-1" />
    </Screen>
  );
}
