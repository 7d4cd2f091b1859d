import { makeStyles } from '../theme/makeStyles.js';
import { radius, size, space } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const useStyles = makeStyles((colors) => ({
  notice: {
    padding: space.sm,
    gap: 0,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
}));

/** Something that needs the user's eye, with what they can do about it. */
export function Notice({ message, icon = 'alert-outline', action, ...press }) {
  return (
    <Stack style={useStyles().notice}>
      <Row>
        <Icon name={icon} tone="warning" size={size.smallIcon} />
        <Text variant="caption" tone="text" fill>
          {message}
        </Text>
      </Row>
      {action && <Button label={action} {...press} />}
    </Stack>
  );
}
