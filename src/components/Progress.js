import { ActivityIndicator } from 'react-native';
import { useOverlays } from '../contexts/overlays.js';
import { useColors } from '../hooks/makeStyles.js';
import { Dialog } from './Dialog.js';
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

/** Holds the screen while `work` runs, for work that nothing else may overlap. */
export function useWait() {
  const { present } = useOverlays();
  return (label, work) => {
    const running = work();
    present(
      (close) => {
        running.then(close, close);
        return (
          <Dialog title="Please wait">
            <Progress label={label} />
          </Dialog>
        );
      },
      { firm: true },
    );
    return running;
  };
}
