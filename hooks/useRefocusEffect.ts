import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onRefocus` when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefocusEffect(onRefocus: () => void): void {
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);
  const handleRefocus = useEffectEvent(onRefocus);

  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) {
      handleRefocus();
    }
    wasFocusedRef.current = isFocused;
  }, [isFocused]);
}
