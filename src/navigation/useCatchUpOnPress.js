import { TabActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { moveWhenRead } from '../queries/moveWhenRead.js';

/** A tab that has missed a save reads before it comes to the front. Returns the ref for its ReadWhile. */
export function useCatchUpOnPress() {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const reader = useRef(null);
  useEffect(
    () =>
      navigation.addListener('tabPress', (event) => {
        if (!reader.current.isBehind || navigation.isFocused()) return;
        event.preventDefault();
        moveWhenRead(reader.current.catchUp(), () =>
          navigation.dispatch(TabActions.jumpTo(name, params)),
        );
      }),
    [navigation, name, params],
  );
  return reader;
}
