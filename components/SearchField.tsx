import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  maxLength?: number;
  className?: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center rounded-field border border-border bg-surface pl-3.5',
        className,
      )}
    >
      <Icon icon={Search} tone="textMuted" />
      <BareTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="flex-1 self-stretch px-2.5"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
