import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { BareTextInput } from './BareTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  highlighted,
  labelHint,
  trailing,
  className,
  ref,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const revealButton = (
    <IconButton
      variant="plain"
      icon={isRevealed ? EyeOff : Eye}
      label={isRevealed ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsRevealed(!isRevealed)}
      className="-mr-2.5"
    />
  );

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      highlighted={highlighted}
      labelHint={labelHint}
      trailing={secureTextEntry ? revealButton : trailing}
      className={className}
      focused={isFocused}
      pressableProps={{ onPress: () => inputRef.current?.focus() }}
    >
      <BareTextInput
        ref={inputRef}
        aria-label={label}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={inputProps.multiline ? 'mt-0.5 max-h-48 min-h-10' : 'min-h-6'}
        {...inputProps}
      />
    </FieldFrame>
  );
}
