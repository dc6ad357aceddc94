import { zodResolver } from '@hookform/resolvers/zod';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { EmptyView } from '../../components/EmptyView';
import { FieldError } from '../../components/FieldError';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { ONE_TIME_CODE_LENGTH, oneTimeCodeSchema } from '../../domain/account/account';
import { useAuthentication } from '../../hooks/account/useAuthentication';
import type { ScreenProps } from '../../navigation/types';
import { SubmitError } from '../SubmitError';
import { useFormSubmit } from '../useFormSubmit';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email, purpose } = route.params;
  const needsPassword = purpose === 'resetPassword';
  const { verifyCode } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(oneTimeCodeSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, ({ code }) =>
    verifyCode({ email, code }, { needsPassword }),
  );
  const isCodeRefused = submitError?.code === 'invalid_code';

  // A refused code is cleared, because a full input has no room for the next one.
  useEffect(() => {
    if (isCodeRefused) {
      form.setValue('code', '');
    }
  }, [form, isCodeRefused]);

  function changeCode(code: string): void {
    field.onChange(code);
    // An extra digit leaves the code unchanged and must not use up another attempt.
    if (code.length === ONE_TIME_CODE_LENGTH && code !== field.value) {
      submitForm();
    }
  }

  return (
    <Screen header={<NavigationBar onBack={navigation.goBack} />}>
      <EmptyView
        compact
        icon={MailOpen}
        iconVariant="accent"
        title="Check your e-mail"
        message={
          <>
            We sent a code to{'\n'}
            <Typography variant="bodyStrong">{email}</Typography>
            {'\n'}Enter it within 10 minutes to{' '}
            {needsPassword ? 'choose a new password' : 'sign in'}.
          </>
        }
      />
      <CodeInput
        value={field.value}
        onChange={changeCode}
        hasError={fieldState.invalid || (isCodeRefused && field.value === '')}
      />
      <FieldError message={fieldState.error?.message} />
      <SubmitError error={submitError} onRetry={submitForm} />
      <Button label="Continue" loading={isSubmitting} onPress={submitForm} className="mt-1" />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
