import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button.js';

const styles = StyleSheet.create({ control: { alignSelf: 'flex-start' } });

/**
 * Fields that the plain case never meets. `open` is for a saved value or an error among them.
 * Once shown they stay, so that emptying or mending one does not take it from under the thumb.
 */
export function MoreDetails({ label = 'More details', open, children }) {
  const [shown, setShown] = useState(Boolean(open));
  if (open && !shown) setShown(true);
  if (shown) return children;
  return (
    <Button
      icon="chevron-down"
      label={label}
      aria-expanded={false}
      onPress={() => setShown(true)}
      style={styles.control}
    />
  );
}
