import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { deduplicateTags, getTagsError, listTagChoices } from '../../../domain/brew/tags';
import { splitNames } from '../../../domain/values/names';
import { BottomSheet } from '../../BottomSheet';
import { Button } from '../../Button';
import { Chip } from '../../Chip';
import { ChipGroup } from '../../ChipGroup';
import { FieldError } from '../../FieldError';
import { TextField } from '../../TextField';
import type { BrewFormControl } from './brewFormControl';

const INLINE_SUGGESTION_COUNT = 3;
const SHEET_SUGGESTION_COUNT = 18;

interface TagsFieldProps {
  control: BrewFormControl;
  suggestedTags: readonly string[];
}

export function TagsField({ control, suggestedTags }: TagsFieldProps): ReactElement {
  const { field } = useController({ control, name: 'tags' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState<string>();
  const tags = field.value;

  /** Returns false, and leaves the form unchanged, when `nextTags` exceed a limit. */
  function applyTags(nextTags: string[]): boolean {
    const nextError = getTagsError(nextTags);
    setError(nextError);
    if (nextError === undefined) {
      field.onChange(nextTags);
    }
    return nextError === undefined;
  }

  function toggleTag(tag: string): void {
    if (tags.includes(tag)) {
      setError(undefined);
      field.onChange(tags.filter(otherTag => otherTag !== tag));
    } else {
      applyTags([...tags, tag]);
    }
  }

  function addTypedTags(): void {
    if (applyTags(deduplicateTags([...tags, ...splitNames(typedText)]))) {
      setTypedText('');
      setIsSheetVisible(false);
    }
  }

  function dismissSheet(): void {
    addTypedTags();
    setIsSheetVisible(false);
  }

  function renderChips(suggestionCount: number): ReactElement[] {
    return listTagChoices(suggestedTags.slice(0, suggestionCount), tags).map(tag => (
      <Chip
        key={tag}
        role="checkbox"
        label={tag}
        selected={tags.includes(tag)}
        onPress={() => toggleTag(tag)}
      />
    ));
  }

  return (
    <View className="gap-1.5">
      <ChipGroup>
        {renderChips(INLINE_SUGGESTION_COUNT)}
        <Chip label="More" aria-label="More flavours" onPress={() => setIsSheetVisible(true)} />
      </ChipGroup>
      {!isSheetVisible && <FieldError message={error} />}
      <BottomSheet visible={isSheetVisible} title="Flavours" onClose={dismissSheet}>
        <TextField
          label="Your own flavours"
          placeholder="Apricot, brown sugar"
          returnKeyType="done"
          value={typedText}
          error={error}
          onChangeText={text => {
            setTypedText(text);
            setError(undefined);
          }}
          onSubmitEditing={addTypedTags}
        />
        <ChipGroup>{renderChips(SHEET_SUGGESTION_COUNT)}</ChipGroup>
        <Button label="Done" onPress={addTypedTags} className="mt-1" />
      </BottomSheet>
    </View>
  );
}
