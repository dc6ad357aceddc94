import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { FormTextField } from '../../components/FormTextField';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/ToastContext';
import { newPasswordSchema } from '../../domain/account/account';
import { useAccountUpdates } from '../../hooks/account/useAccountUpdates';
import { useSession } from '../../hooks/account/useSession';
import { SubmitError } from '../SubmitError';
import { useFormSubmit } from '../useFormSubmit';
import { newPasswordInputProps } from './inputPresets';

export function NewPasswordScreen(): ReactElement {
  const { user, skipNewPassword, signOut } = useSession();
  const { setPassword } = useAccountUpdates();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { newPassword: '' },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, async values => {
    await setPassword(values);
    showToast({ message: 'Password saved' });
  });
  // The server requires currentPassword again 15 minutes after the code sign-in.
  const isCodeExpired = submitError?.fields.some(({ field }) => field === 'currentPassword');

  return (
    <Screen header={<NavigationBar />}>
      <EmptyView
        compact
        icon={KeyRound}
        iconVariant="accent"
        title="Choose a new password"
        message={
          user?.hasPassword
            ? 'Saving it signs you out on your other devices.'
            : 'Your e-mail is now confirmed. To keep others out, any password set before that no longer works.'
        }
      />
      <FormTextField
        {...newPasswordInputProps}
        control={form.control}
        name="newPassword"
        label="New password"
        autoFocus
        onSubmitEditing={submitForm}
      />
      {isCodeExpired ? (
        <Notice
          message="Your code has expired. Sign out and ask for a new one."
          action={{ label: 'Sign out', onPress: () => void signOut() }}
        />
      ) : (
        <SubmitError error={submitError} onRetry={submitForm} />
      )}
      <Button label="Save password" loading={isSubmitting} onPress={submitForm} />
      <TextButton label="Not now" onPress={skipNewPassword} />
    </Screen>
  );
}
