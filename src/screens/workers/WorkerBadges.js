import { Badge } from '../../components/Badge.js';
import { Row } from '../../components/Layout.js';
import { CATEGORIES } from '../../constants/kinds.js';

export function WorkerBadges({ worker, atThisSite }) {
  return (
    <Row wrap>
      <Badge label={CATEGORIES[worker.category].label} />
      {worker.trade && <Badge label={worker.trade} tone="success" />}
      {!worker.active && <Badge label="Inactive" tone="warning" />}
      {!atThisSite && <Badge label="Not at this site" tone="muted" />}
    </Row>
  );
}
