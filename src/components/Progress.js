import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/makeStyles.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function Progress({ label, children }) {
  return (
    <Row>
      <ActivityIndicator aria-label={label} color={useColors().primary} />
      <Text fill>{`${label}…`}</Text>
      {children}
    </Row>
  );
}
