import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { FieldError } from './FieldError';
import { Typography } from './Typography';

/** Props that every kind of field shares. */
export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Marks a field that needs the user's attention. */
  highlighted?: boolean;
  /** Shown at the end of the label's line. */
  labelHint?: string;
  trailing?: ReactNode;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  focused?: boolean;
  /** Applied to the area that holds the label and `children`. */
  pressableProps?: PressableProps;
  children: ReactNode;
}

type FieldState = Pick<FieldFrameProps, 'error' | 'focused' | 'highlighted'>;

export function getFieldBorderClassName({ error, focused, highlighted }: FieldState): string {
  if (error) {
    return 'border-accent';
  }
  if (focused) {
    return 'border-text';
  }
  return highlighted ? 'border-rating' : 'border-border';
}

export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, error, hint, highlighted, labelHint, trailing, pressableProps } = props;
  const labelTone = highlighted ? 'warning' : 'textMuted';
  return (
    <View className={clsx('gap-1.5', props.className)}>
      <View
        className={clsx(
          'min-h-14 flex-row rounded-field border pr-3.5',
          highlighted ? 'bg-warning-muted' : 'bg-surface',
          getFieldBorderClassName(props),
        )}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          {...pressableProps}
          className={clsx('flex-1 justify-center py-[7px] pl-3.5', pressableProps?.className)}
        >
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Typography variant={highlighted ? 'labelStrong' : 'label'} tone={labelTone}>
              {label}
            </Typography>
            {labelHint !== undefined && (
              <Typography variant="label" tone={labelTone}>
                {labelHint}
              </Typography>
            )}
          </View>
          {props.children}
        </Pressable>
        {trailing ? <View className="flex-row items-center pl-1">{trailing}</View> : null}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Typography variant="caption" tone="textMuted">
          {hint}
        </Typography>
      )}
    </View>
  );
}
