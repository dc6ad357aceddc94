import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Base of every control: a target of at least 44 points that dims while pressed. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-11 min-w-11 active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
