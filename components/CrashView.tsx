import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface CrashViewProps {
  onRestart: () => void;
}

/** Fallback of the root error boundary. It depends on no provider. */
export function CrashView({ onRestart }: CrashViewProps): ReactElement {
  return (
    <View className="flex-1 bg-background px-gutter">
      <EmptyView
        icon={Coffee}
        iconVariant="accent"
        title="Something went wrong"
        message="Peaberry ran into a problem. Everything you saved is still on this phone."
      >
        <Button label="Restart" onPress={onRestart} />
      </EmptyView>
    </View>
  );
}
