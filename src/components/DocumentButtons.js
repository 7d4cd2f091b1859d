import { useServices } from '../contexts/services.js';
import { useAction } from '../hooks/useAction.js';
import { Button } from './Button.js';
import { Row } from './Layout.js';

/** Prints or shares the document that `make` builds. */
export function DocumentButtons({ make, disabled }) {
  const { outbox } = useServices();
  const [act, busy] = useAction();
  const print = () => act(async () => outbox.print(await make()), 'Not printed');
  const share = () => act(async () => outbox.sharePdf(await make()), 'Not shared');
  return (
    <Row>
      <Button
        grow
        mode="outlined"
        icon="printer-outline"
        label="Print"
        disabled={disabled || busy}
        onPress={print}
      />
      <Button
        grow
        mode="contained"
        icon="share-variant-outline"
        label="Share PDF"
        disabled={disabled || busy}
        onPress={share}
      />
    </Row>
  );
}
