import { zodResolver } from '@hookform/resolvers/zod';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { FieldError } from '../../components/FieldError';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { ONE_TIME_CODE_LENGTH, oneTimeCodeSchema } from '../../domain/account';
import { useAuthentication } from '../../hooks/useAuthentication';
import type { ScreenProps } from '../../navigation/types';
import { FormIntro } from './FormIntro';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitError } from './SubmitError';
import { useFormSubmit } from './useFormSubmit';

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
  const { submit, isSubmitting, submitError } = useFormSubmit(form, ({ code }) =>
    verifyCode({ email, code }, { needsPassword }),
  );

  function changeCode(code: string): void {
    field.onChange(code);
    // An extra digit leaves the code unchanged and must not use up another attempt.
    if (code.length === ONE_TIME_CODE_LENGTH && code !== field.value) {
      submit();
    }
  }

  return (
    <Screen header={<NavigationBar onBack={navigation.goBack} />}>
      <FormIntro icon={MailOpen} title="Check your e-mail">
        We sent a code to <Typography variant="bodyStrong">{email}</Typography>. Enter it within 10
        minutes to {needsPassword ? 'choose a new password' : 'sign in'}.
      </FormIntro>
      <CodeInput
        value={field.value}
        onChange={changeCode}
        hasError={fieldState.invalid || submitError?.code === 'invalid_code'}
      />
      <FieldError message={fieldState.error?.message} />
      <SubmitError error={submitError} onRetry={submit} />
      <Button label="Continue" loading={isSubmitting} onPress={submit} className="mt-1" />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
