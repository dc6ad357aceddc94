import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { BareTextInput } from '../../components/BareTextInput';
import { IconButton } from '../../components/IconButton';
import { CharacterCounter } from '../../components/post/CharacterCounter';
import { useToast } from '../../components/ToastContext';
import { MAX_COMMENT_LENGTH } from '../../domain/feed/post';
import { countCodePoints } from '../../domain/values/text';
import { useCommentDraft } from '../../hooks/feed/useCommentDraft';
import { useOnlineAction } from '../useOnlineAction';

const MIN_COUNTED_LENGTH = 400;

interface CommentBarProps {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export function CommentBar({ postId, inputRef, onSent }: CommentBarProps): ReactElement {
  const { text, isValid, setText, sendComment } = useCommentDraft(postId);
  const { isRunning, runAction } = useOnlineAction();
  const { hideToast } = useToast();

  function handleChangeText(nextText: string): void {
    // The Retry of an earlier failure would send the old text.
    hideToast();
    setText(nextText);
  }

  function submitComment(): void {
    // Success shows no toast, so that of an earlier failure would stay.
    hideToast();
    runAction(() => sendComment().then(onSent));
  }

  return (
    <>
      {countCodePoints(text) >= MIN_COUNTED_LENGTH && (
        <CharacterCounter text={text} maxLength={MAX_COMMENT_LENGTH} />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 overflow-hidden rounded-hero border border-border bg-surface">
          <BareTextInput
            ref={inputRef}
            aria-label="Comment"
            placeholder="Add a comment…"
            value={text}
            onChangeText={handleChangeText}
            readOnly={isRunning}
            multiline
            className="max-h-36 min-h-11 px-4 py-3"
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send comment"
          variant="accent"
          disabled={!isValid}
          loading={isRunning}
          onPress={submitComment}
          className="mb-px"
        />
      </View>
    </>
  );
}
