import Send from 'lucide-react-native/icons/send';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { BareTextInput } from '../../components/BareTextInput';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { FieldError } from '../../components/FieldError';
import { NavigationBar } from '../../components/NavigationBar';
import { BrewDisclosure } from '../../components/post/BrewDisclosure';
import { CharacterCounter } from '../../components/post/CharacterCounter';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToast } from '../../components/ToastContext';
import { MAX_POST_LENGTH, POST_TYPE_LABELS, POST_TYPES } from '../../domain/feed/post';
import { hasDraftContent } from '../../domain/feed/postDraft';
import { usePostDraft } from '../../hooks/feed/usePostDraft';
import type { ScreenProps } from '../../navigation/types';
import type { PostType } from '../../services/api/generated';
import { useOnlineAction } from '../useOnlineAction';
import { AddPhotoButton } from './AddPhotoButton';
import { AttachmentField } from './AttachmentField';
import { DraftPhoto } from './DraftPhoto';

const TYPE_OPTIONS = POST_TYPES.map(value => ({ value, label: POST_TYPE_LABELS[value] }));

const TEXT_PLACEHOLDERS: Record<PostType, string> = {
  experience: 'What made this cup stand out?',
  preview: 'What just landed on your shelf?',
  discussion: 'Ask a question or start a conversation…',
};

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>): ReactElement {
  const { addedBagId, addedBrewId, ...subject } = route.params ?? {};
  const editor = usePostDraft(subject);
  const { draft, attachment, errors, updateDraft } = editor;
  const { isRunning: isPublishing, runAction } = useOnlineAction();
  const { showToast, hideToast } = useToast();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);

  // After an edit, the Retry of an earlier failure would publish the old draft.
  useEffect(() => hideToast(), [draft, hideToast]);

  const attachAddedRecord = useEffectEvent(updateDraft);
  useEffect(() => {
    if (addedBagId !== undefined) {
      attachAddedRecord({ bagId: addedBagId });
    }
  }, [addedBagId]);
  useEffect(() => {
    if (addedBrewId !== undefined) {
      attachAddedRecord({ brewId: addedBrewId });
    }
  }, [addedBrewId]);

  function publishDraft(): void {
    runAction(async () => {
      await editor.publishDraft();
      if (navigation.isFocused()) {
        navigation.popTo('MainTabs', { screen: 'Feed' });
      }
    }, 'Posted');
  }

  function submitDraft(): void {
    setHasSubmitted(true);
    Keyboard.dismiss();
    if (errors.text ?? errors.attachment) {
      return;
    }
    if (attachment.brew?.visibility === 'private') {
      setIsConfirmationVisible(true);
    } else {
      publishDraft();
    }
  }

  function closeScreen(): void {
    navigation.goBack();
    if (hasDraftContent(draft) && !isPublishing) {
      showToast({
        message: 'Draft saved',
        actions: [{ label: 'Discard', onPress: editor.discardDraft }],
      });
    }
  }

  return (
    <Screen
      header={<NavigationBar title="New post" onClose={closeScreen} />}
      footer={
        <View className="flex-row items-center gap-3">
          <AddPhotoButton
            hasPhoto={draft.photo !== null}
            disabled={isPublishing}
            onPhotoChosen={editor.setPhoto}
          />
          <View className="flex-1">
            <CharacterCounter text={draft.text} maxLength={MAX_POST_LENGTH} />
          </View>
          <Button
            label="Post"
            icon={Send}
            size="medium"
            loading={isPublishing}
            onPress={submitDraft}
            className="min-w-28"
          />
        </View>
      }
    >
      <View className="gap-4" style={{ pointerEvents: isPublishing ? 'none' : 'auto' }}>
        <SegmentedControl
          options={TYPE_OPTIONS}
          value={draft.type}
          onChange={type => updateDraft({ type })}
        />
        <View className="gap-2">
          <BareTextInput
            aria-label="Post text"
            placeholder={TEXT_PLACEHOLDERS[draft.type]}
            value={draft.text}
            onChangeText={text => updateDraft({ text })}
            autoFocus
            multiline
            className="min-h-20 leading-6"
          />
          <FieldError
            message={hasSubmitted || draft.text.trim() !== '' ? errors.text : undefined}
          />
        </View>
        <AttachmentField
          type={draft.type}
          attachment={attachment}
          error={hasSubmitted ? errors.attachment : undefined}
          onChange={updateDraft}
        />
        {draft.photo && <DraftPhoto photo={draft.photo} onRemove={editor.removePhoto} />}
      </View>
      <ConfirmationSheet
        visible={isConfirmationVisible}
        title="Make this brew public?"
        message="It will appear in the feed and on your profile. You can make it private again at any time."
        confirmLabel="Make public and post"
        cancelLabel="Keep it private"
        onConfirm={publishDraft}
        onClose={() => setIsConfirmationVisible(false)}
      >
        <BrewDisclosure />
      </ConfirmationSheet>
    </Screen>
  );
}
