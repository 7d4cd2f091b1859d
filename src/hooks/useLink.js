import { useNavigation } from '@react-navigation/native';

/** `link(screen, params)` gives the props of a control that opens a screen. */
export function useLink() {
  const navigation = useNavigation();
  return (screen, params) => ({ onPress: () => navigation.navigate(screen, params) });
}
