import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { credentialsSchema, emailSchema } from '../../domain/account/account';
import { useAuthentication } from '../../hooks/account/useAuthentication';
import { useCodeRequest } from '../../hooks/account/useCodeRequest';
import { useSession } from '../../hooks/account/useSession';
import type { ScreenProps, StackParamList } from '../../navigation/types';
import { useColors } from '../../theme/useColors';
import { SubmitError } from '../SubmitError';
import { useFormSubmit } from '../useFormSubmit';
import { BrandHeader } from './BrandHeader';
import { FooterPrompt } from './FooterPrompt';
import { currentPasswordInputProps, emailInputProps } from './inputPresets';

type CodePurpose = StackParamList['CodeEntry']['purpose'];

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { surfaceMuted } = useColors();
  const { isExpired } = useSession();
  const { signIn } = useAuthentication();
  const codeRequest = useCodeRequest();
  const [codePurpose, setCodePurpose] = useState<CodePurpose>('signIn');
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, credentials => {
    codeRequest.clearError();
    return signIn(credentials);
  });

  async function sendCode(purpose: CodePurpose): Promise<void> {
    setCodePurpose(purpose);
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = emailSchema.parse(form.getValues('email'));
    if (await codeRequest.requestCode(email)) {
      navigation.navigate('CodeEntry', { email, purpose });
    }
  }

  return (
    <Screen headerColor={surfaceMuted} hero={<BrandHeader color={surfaceMuted} />}>
      {isExpired && (
        <Notice
          title="Your session has ended"
          message="Sign in again. Your brews and drafts are safe."
        />
      )}
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        onChangeText={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
        className="mt-2"
      />
      <FormTextField
        {...currentPasswordInputProps}
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
      />
      {codeRequest.error ? (
        <SubmitError error={codeRequest.error} onRetry={() => void sendCode(codePurpose)} />
      ) : (
        <SubmitError error={submitError} onRetry={submitForm} />
      )}
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
      <Button
        label="E-mail me a code"
        variant="secondary"
        loading={codeRequest.isRequesting}
        onPress={() => void sendCode('signIn')}
      />
      <TextButton
        label="Forgot your password?"
        disabled={codeRequest.isRequesting}
        onPress={() => void sendCode('resetPassword')}
        className="-mt-2"
      />
      <FooterPrompt
        question="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
