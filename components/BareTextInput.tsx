import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme/useColors';

const variantClassNames = {
  input: 'font-sans-medium text-input',
  figure: 'font-serif-bold text-figure',
};

interface BareTextInputProps extends TextInputProps {
  variant?: keyof typeof variantClassNames;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame or a visible label. */
export function BareTextInput({
  variant = 'input',
  className,
  ...inputProps
}: BareTextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={1.6}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      className={clsx('min-w-0 p-0 text-text outline-none', variantClassNames[variant], className)}
      {...inputProps}
    />
  );
}
