import { ScrollView, View } from 'react-native';
import { Button } from '../components/Button.js';
import { FieldOrder } from '../components/form/FieldOrder.js';
import { Row } from '../components/Layout.js';
import { Text } from '../components/Text.js';
import { makeStyles } from '../theme/makeStyles.js';
import { radius, space } from '../theme/tokens.js';

const useStyles = makeStyles((colors) => ({
  dialog: {
    flexShrink: 1,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  title: { paddingHorizontal: space.md },
  body: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
  actions: { justifyContent: 'flex-end', paddingHorizontal: space.md, paddingTop: space.sm },
}));

/** What `present` shows: a title, a body that scrolls, and buttons that stay in sight. */
export function Dialog({ title, cancel = 'Cancel', onCancel, actions, children }) {
  const styles = useStyles();
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <FieldOrder>{children}</FieldOrder>
      </ScrollView>
      <Row wrap style={styles.actions}>
        {onCancel && <Button label={cancel} onPress={() => onCancel()} />}
        {actions}
      </Row>
    </View>
  );
}
