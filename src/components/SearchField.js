import { TextInput } from 'react-native';
import { makeStyles, useColors } from '../theme/makeStyles.js';
import { radius, size, space, typeScale } from '../theme/tokens.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';

const useStyles = makeStyles((colors) => ({
  box: {
    paddingLeft: space.md,
    borderRadius: radius.dialog,
    borderWidth: size.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: { ...typeScale.body, flex: 1, minWidth: 0, minHeight: size.target, color: colors.text },
}));

export function SearchField({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </Row>
  );
}
