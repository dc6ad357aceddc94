import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

interface PagedListFooterProps {
  isLoading: boolean;
  hasError: boolean;
  onRetry: () => void;
}

export function PagedListFooter({
  isLoading,
  hasError,
  onRetry,
}: PagedListFooterProps): ReactElement | null {
  if (isLoading) {
    return (
      <View accessible aria-label="Loading more" className="py-5">
        <Spinner />
      </View>
    );
  }
  if (hasError) {
    return (
      <Notice
        variant="error"
        message="We couldn't load more."
        action={{ label: 'Retry', onPress: onRetry }}
        className="my-3"
      />
    );
  }
  return null;
}
