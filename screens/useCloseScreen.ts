import { useNavigation } from '@react-navigation/native';

/** Returns a `goBack` that is safe after a request, during which the user may have left. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
