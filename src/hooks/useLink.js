import { useNavigation } from '@react-navigation/native';
import { ENTRY_KINDS } from '../constants/entries.js';

/** `link(screen, params)` gives the props of a control that opens a screen. */
export function useLink() {
  const navigation = useNavigation();
  return (screen, params) => ({ onPress: () => navigation.navigate(screen, params) });
}

/** The same, for the form of any entry that a service has described. */
export function useEntryLink() {
  const navigation = useNavigation();
  return ({ kind, id, params = { id } }) => ({
    onPress: () => navigation.push(ENTRY_KINDS[kind].form, params),
  });
}
