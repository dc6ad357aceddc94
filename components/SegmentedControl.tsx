import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '../theme/layout';
import { SlidingIndicator } from './SlidingIndicator';
import { tabListProps } from './tabListProps';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <View {...tabListProps} className="flex-row rounded-full bg-surface-muted">
      <SlidingIndicator selectedIndex={selectedIndex} itemCount={options.length}>
        <View className="m-1 flex-1 rounded-full bg-surface" style={shadows.raised} />
      </SlidingIndicator>
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          className="flex-1 items-center justify-center p-2"
        >
          <Typography
            variant="captionStrong"
            tone={index === selectedIndex ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}
