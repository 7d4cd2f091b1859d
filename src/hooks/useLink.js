import { StackActions, useNavigation } from '@react-navigation/native';
import { ENTRY_KINDS } from '../constants/entries.js';
import { navigationRef, openerRef } from '../contexts/navigation.js';

/** `link(screen, params)` gives the props of a control that opens a screen. */
export function useLink() {
  const navigation = useNavigation();
  return (screen, params) => ({
    onPress: () => openerRef.current(screen, params, () => navigation.navigate(screen, params)),
  });
}

export function openEntry({ kind, id, params = { id } }) {
  const { form } = ENTRY_KINDS[kind];
  openerRef.current(form, params, () => navigationRef.dispatch(StackActions.push(form, params)));
}

export const openEntryLabel = ({ kind }) => `Open ${ENTRY_KINDS[kind].label.toLowerCase()}`;

/** The props of a control that opens the form of any entry that a service has described. */
export const entryLink = (entry) => ({ onPress: () => openEntry(entry) });
