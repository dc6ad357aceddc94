import { isSameDay } from 'date-fns/isSameDay';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatDayAndTime, formatTimeOfDay } from '../../domain/values/dates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { isConnectionError, type ApiError } from '../../services/api/apiError';

const OFFLINE_APPEARANCE = { title: 'Offline', icon: CloudOff } as const;
const ERROR_APPEARANCE = { title: "Couldn't refresh", variant: 'error' } as const;

interface FeedNoticeProps {
  asOf: string;
  error: ApiError | undefined;
  onRetry: () => void;
}

/** Says why the feed is not live, and how old its posts are. */
export function FeedNotice({ asOf, error, onRetry }: FeedNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const today = useToday();
  if (isOnline && error === undefined) {
    return null;
  }
  const loadTime = isSameDay(asOf, today) ? formatTimeOfDay(asOf) : formatDayAndTime(asOf, today);

  return (
    <Notice
      {...(!isOnline || isConnectionError(error) ? OFFLINE_APPEARANCE : ERROR_APPEARANCE)}
      message={`Showing posts from ${loadTime}`}
      action={isOnline ? { label: 'Retry', onPress: onRetry } : undefined}
      className="mx-gutter mb-3"
    />
  );
}
