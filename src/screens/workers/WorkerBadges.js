import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Row } from '../../components/Layout.js';
import { CATEGORIES } from '../../constants/kinds.js';

const styles = StyleSheet.create({ badges: { maxWidth: '100%' } });

export function WorkerBadges({ worker, atThisSite }) {
  return (
    <Row wrap style={styles.badges}>
      <Badge label={CATEGORIES[worker.category].label} />
      {worker.trade && <Badge label={worker.trade} tone="success" />}
      {!worker.active && <Badge label="Inactive" tone="warning" />}
      {!atThisSite && <Badge label="Not at this site" tone="muted" />}
    </Row>
  );
}
