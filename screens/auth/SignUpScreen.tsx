import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { credentialsSchema } from '../../domain/account/account';
import { useAuthentication } from '../../hooks/account/useAuthentication';
import type { ScreenProps } from '../../navigation/types';
import { SubmitError } from '../SubmitError';
import { useFormSubmit } from '../useFormSubmit';
import { FooterPrompt } from './FooterPrompt';
import { FormIntro } from './FormIntro';
import { emailInputProps, newPasswordInputProps } from './inputPresets';

const FEATURES = [
  { icon: ScanLine, title: 'Scan a bag', subtitle: 'We read the label for you' },
  { icon: Zap, title: 'Log a cup in one tap', subtitle: 'Your last recipe is ready to go' },
  { icon: Lock, title: 'Private until you share', subtitle: 'Export or delete it all at any time' },
];

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const { signUp } = useAuthentication();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, signUp);

  return (
    <Screen header={<NavigationBar onBack={navigation.goBack} />}>
      <FormIntro title="Start your logbook">An account backs up every brew.</FormIntro>
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...newPasswordInputProps}
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
      />
      <SubmitError error={submitError} onRetry={submitForm} />
      <Button label="Create account" loading={isSubmitting} onPress={submitForm} />
      <Card variant="muted" className="mt-4">
        {FEATURES.map(feature => (
          <ListRow key={feature.title} {...feature} iconTone="accent" />
        ))}
      </Card>
      <FooterPrompt question="Have an account?" label="Sign in" onPress={navigation.goBack} />
    </Screen>
  );
}
