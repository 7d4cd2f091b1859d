import { FAB } from 'react-native-paper';
import { makeStyles, useColors } from '../theme/makeStyles.js';
import { space } from '../theme/tokens.js';

const useStyles = makeStyles((colors) => ({
  floating: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.primary,
  },
}));

// Paper would otherwise run a fade, from whole to whole, as each list opens.
const STILL = { animation: { scale: 0 } };

export function AddButton({ label, ...props }) {
  return (
    <FAB
      icon="plus"
      animated={false}
      theme={STILL}
      accessibilityLabel={label}
      color={useColors().onPrimary}
      {...props}
      style={useStyles().floating}
    />
  );
}
