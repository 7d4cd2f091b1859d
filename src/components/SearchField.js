import { Searchbar } from 'react-native-paper';
import { makeStyles, useColors } from '../theme/makeStyles.js';
import { size } from '../theme/tokens.js';
import { IconButton } from './Button.js';

const useStyles = makeStyles((colors) => ({
  bar: { borderWidth: size.hairline, borderColor: colors.line, backgroundColor: colors.card },
  input: { minHeight: size.target, color: colors.text },
}));

export function SearchField({ label, value, onChange, autoFocus }) {
  const styles = useStyles();
  return (
    <Searchbar
      role="searchbox"
      aria-label={label}
      icon="magnify"
      clearIcon="close"
      placeholder={label}
      placeholderTextColor={useColors().muted}
      autoCorrect={false}
      autoFocus={autoFocus}
      value={value}
      onChangeText={onChange}
      // Paper's own button for this is too small for a thumb.
      right={() =>
        value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
        )
      }
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}
