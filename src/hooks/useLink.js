import { StackActions, useNavigation } from '@react-navigation/native';
import { ENTRY_KINDS } from '../constants/entries.js';
import { navigationRef } from '../contexts/navigation.js';

/** `link(screen, params)` gives the props of a control that opens a screen. */
export function useLink() {
  const navigation = useNavigation();
  return (screen, params) => ({ onPress: () => navigation.navigate(screen, params) });
}

export const openEntry = ({ kind, id, params = { id } }) =>
  navigationRef.dispatch(StackActions.push(ENTRY_KINDS[kind].form, params));

export const openEntryLabel = ({ kind }) => `Open ${ENTRY_KINDS[kind].label.toLowerCase()}`;

/** The props of a control that opens the form of any entry that a service has described. */
export const entryLink = (entry) => ({ onPress: () => openEntry(entry) });
