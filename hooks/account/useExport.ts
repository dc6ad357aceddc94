import { shareExport } from '../../store/export/thunks';
import { useAppDispatch } from '../../store/hooks';

/** The returned function resolves when the share sheet closes, or rejects with an ApiError. */
export function useExport(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(shareExport());
}
