import { makeStyles } from '../theme/makeStyles.js';
import { size, space } from '../theme/tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Card } from './Layout.js';
import { Text } from './Text.js';

const useStyles = makeStyles(() => ({ card: { alignItems: 'center', paddingVertical: space.lg } }));

export function EmptyState({ icon, message, action, children, ...press }) {
  return (
    <Card style={useStyles().card}>
      <Icon name={icon} tone="primary" size={size.target} />
      <Text align="center">{message}</Text>
      {action && <Button mode="contained" label={action} {...press} />}
      {children}
    </Card>
  );
}

export const NoMatches = () => (
  <EmptyState icon="magnify" message="Nothing matches. Try fewer letters." />
);
