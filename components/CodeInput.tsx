import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { normalizeOneTimeCode, ONE_TIME_CODE_LENGTH } from '../domain/account/account';
import { Typography } from './Typography';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One invisible text input over a box per digit, so that paste and autofill work. */
export function CodeInput({ value, onChange, hasError }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClassName = hasError ? 'border-accent' : 'border-border';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: ONE_TIME_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-16 flex-1 items-center justify-center rounded-field border bg-surface',
              isFocused && index === value.length ? 'border-text' : idleBorderClassName,
            )}
          >
            <Typography variant="figure">{value[index]}</Typography>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Code"
        value={value}
        onChangeText={text => onChange(normalizeOneTimeCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-input text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
