import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DraftNotice } from '../../components/DraftNotice';
import { FormTextField } from '../../components/FormTextField';
import { profileDraftSchema, profileSchema } from '../../domain/account/account';
import { useAccountUpdates } from '../../hooks/account/useAccountUpdates';
import { useAvatarSelection } from '../../hooks/account/useAvatarSelection';
import { useSession } from '../../hooks/account/useSession';
import { useDraftForm } from '../../hooks/draft/useDraftForm';
import { SubmitError } from '../SubmitError';
import { useFormSubmit } from '../useFormSubmit';
import { AvatarPicker } from './AvatarPicker';
import { HandleField } from './HandleField';

interface ProfileFormProps {
  submitLabel: string;
  onSaved?: () => void;
  /** Shown between the fields and the submit button. */
  children?: ReactNode;
}

/** The form of both Profile setup and Edit profile. */
export function ProfileForm({ submitLabel, onSaved, children }: ProfileFormProps): ReactElement {
  const { user } = useSession();
  const { updateUser } = useAccountUpdates();
  const avatar = useAvatarSelection(user?.avatarKey ?? null);
  const { form, isDraftRestored, discardDraft, clearDraft } = useDraftForm({
    draftKey: 'profile',
    draftSchema: profileDraftSchema,
    initialValues: { displayName: user?.displayName ?? '', handle: user?.handle ?? '' },
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const { submitForm, isSubmitting, submitError } = useFormSubmit(form, async names => {
    // The API removes the avatar when avatarKey is the empty string.
    const avatarKey = (await avatar.resolveAvatarKey()) ?? '';
    await updateUser({ ...names, avatarKey });
    clearDraft();
    onSaved?.();
  });

  return (
    <>
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <AvatarPicker name={displayName} selection={avatar} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <HandleField control={form.control} onSubmitEditing={submitForm} />
      {children}
      <SubmitError error={submitError} onRetry={submitForm} />
      <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} className="mt-1" />
    </>
  );
}
