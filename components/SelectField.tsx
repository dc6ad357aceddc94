import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface SelectFieldProps extends FieldProps {
  /** Display text of the current selection. */
  value?: string | null;
  placeholder?: string;
  onPress: () => void;
}

export function SelectField({
  value,
  placeholder = 'Choose',
  onPress,
  trailing,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const displayText = value || placeholder;
  return (
    <FieldFrame
      {...fieldProps}
      pressableProps={{
        accessible: true,
        tabIndex: 0,
        role: 'button',
        'aria-label': `${fieldProps.label}, ${displayText}`,
        className: trailing ? 'active:opacity-60' : 'pr-6 active:opacity-60',
        onPress: () => {
          Keyboard.dismiss();
          onPress();
        },
      }}
      trailing={trailing}
    >
      <Typography variant="input" tone={value ? 'text' : 'textMuted'} className="py-px">
        {displayText}
      </Typography>
      {!trailing && (
        <View className="absolute inset-y-0 right-0 justify-center">
          <Icon icon={ChevronDown} size={18} tone="textMuted" />
        </View>
      )}
    </FieldFrame>
  );
}
