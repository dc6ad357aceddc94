import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps, StackParamList } from '../navigation/types';

/** Returns the name of the route below the calling screen in the stack. */
export function useOpenerName(): keyof StackParamList | undefined {
  const navigation = useNavigation<ScreenProps<'MainTabs'>['navigation']>();
  const { key } = useRoute();
  const [openerName] = useState(() => {
    const { routes } = navigation.getState();
    return routes[routes.findIndex(route => route.key === key) - 1]?.name;
  });
  return openerName;
}
