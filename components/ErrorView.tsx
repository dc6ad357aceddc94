import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

const KINDS = {
  error: {
    icon: CircleAlert,
    iconVariant: 'accent',
    title: 'Something went wrong',
    message: "We couldn't load this. Try again in a moment.",
  },
  offline: {
    icon: CloudOff,
    iconVariant: 'neutral',
    title: "You're offline",
    message: 'This needs a connection. Your logbook still works without one.',
  },
  unavailable: {
    icon: EyeOff,
    iconVariant: 'neutral',
    title: 'No longer available',
    message: 'It may have been deleted or made private.',
  },
} as const;

export type ErrorKind = keyof typeof KINDS;

interface ErrorViewProps {
  kind?: ErrorKind;
  /** Ignored for `unavailable`, which a retry cannot change. */
  onRetry?: () => void;
  message?: string;
  compact?: boolean;
}

export function ErrorView({
  kind = 'error',
  onRetry,
  message = KINDS[kind].message,
  compact,
}: ErrorViewProps): ReactElement {
  return (
    <EmptyView {...KINDS[kind]} message={message} compact={compact}>
      {onRetry && kind !== 'unavailable' && (
        <Button
          label="Retry"
          variant="secondary"
          size={compact ? 'medium' : 'large'}
          icon={RotateCw}
          onPress={onRetry}
          className="mt-1 w-44 self-center"
        />
      )}
    </EmptyView>
  );
}
