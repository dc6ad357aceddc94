import { zodResolver } from '@hookform/resolvers/zod';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastContext';
import { DELETION_KEYWORD, deletionSchema } from '../../domain/account/account';
import { useSession } from '../../hooks/account/useSession';
import type { ScreenProps } from '../../navigation/types';
import { FormIntro } from '../auth/FormIntro';
import { SubmitError } from '../SubmitError';
import { useFormSubmit } from '../useFormSubmit';
import { ExportRow } from './ExportRow';

const CONSEQUENCES = [
  {
    icon: UserRoundX,
    title: 'Your profile and posts',
    subtitle: 'Disappear at once, for everyone',
  },
  {
    icon: NotebookText,
    title: 'Your bags, brews and photos',
    subtitle: 'Leave this phone now, and our servers within 30 days',
  },
  {
    icon: MessageCircle,
    title: 'Your comments',
    subtitle: 'Are replaced by “deleted user”',
  },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { deleteAccount } = useSession();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: { confirmation: '' },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, async () => {
    await deleteAccount();
    showToast({ message: 'Your account was deleted' });
  });

  return (
    <Screen header={<NavigationBar title="Delete account" onBack={navigation.goBack} />}>
      <FormIntro title="This is permanent">
        We can't bring anything back, so export a copy first if you might want it.
      </FormIntro>
      <ListGroup divided={false}>
        {CONSEQUENCES.map(consequence => (
          <ListRow key={consequence.title} {...consequence} iconTone="accent" />
        ))}
      </ListGroup>
      <ListGroup>
        <ExportRow />
      </ListGroup>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETION_KEYWORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        className="mt-2"
      />
      <SubmitError error={submitError} onRetry={submitForm} />
      <Button
        label="Delete my account"
        loading={isSubmitting}
        disabled={!form.formState.isValid}
        onPress={submitForm}
      />
    </Screen>
  );
}
