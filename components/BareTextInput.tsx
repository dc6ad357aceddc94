import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme/useColors';

const VARIANTS = {
  input: { className: 'font-sans-medium text-input', maxScale: 1.6 },
  figure: { className: 'font-serif-bold text-figure-input', maxScale: 1.3 },
};

interface BareTextInputProps extends TextInputProps {
  variant?: keyof typeof VARIANTS;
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
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      className={clsx('min-w-0 p-0 text-text outline-none', VARIANTS[variant].className, className)}
      {...inputProps}
    />
  );
}
