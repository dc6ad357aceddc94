import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { buildColorVariables, darkColors } from '../theme/colors';
import { ForcedDarkContext } from '../theme/useColors';

const darkVariables = vars(buildColorVariables(darkColors));

interface DarkScopeProps {
  className?: string;
  children: ReactNode;
}

/** A view whose subtree uses the dark colors regardless of the system setting. */
export function DarkScope({ className, children }: DarkScopeProps): ReactElement {
  return (
    <ForcedDarkContext value>
      <View style={darkVariables} className={className}>
        {children}
      </View>
    </ForcedDarkContext>
  );
}
