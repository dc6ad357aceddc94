import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useOnlineAction } from '../useOnlineAction';

interface DecisionButtonProps {
  label: string;
  variant: 'primary' | 'secondary';
  successMessage: string;
  onDecide: () => Promise<unknown>;
}

export function DecisionButton({
  label,
  variant,
  successMessage,
  onDecide,
}: DecisionButtonProps): ReactElement {
  const { isRunning, runAction } = useOnlineAction();

  return (
    <Button
      label={label}
      variant={variant}
      size="medium"
      loading={isRunning}
      onPress={() => runAction(onDecide, successMessage)}
      className="grow"
    />
  );
}
