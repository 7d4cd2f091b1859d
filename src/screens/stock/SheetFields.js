// What the forms of several materials share: the count of everything, and a day's use.
import { View } from 'react-native';
import { DateField } from '../../components/form/DateField.js';
import { NumberField } from '../../components/form/TextField.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { unitWord } from '../../utils/quantity.js';

const useStyles = makeStyles((colors) => ({
  line: {
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.line,
  },
  beside: { flex: 1, paddingTop: space.sm },
  above: { width: '100%' },
}));

function Words({ children }) {
  const styles = useStyles();
  return <View style={isTextLarge() ? styles.above : styles.beside}>{children}</View>;
}

export const SheetDate = ({ hint, ...field }) => (
  <Row top>
    <Words>
      <Text variant="caption">{hint}</Text>
    </Words>
    <DateField half {...field} />
  </Row>
);

/** A material with its quantity `field`. A `finding` is what that quantity comes to. */
export function SheetLine({ material, caption, finding, label, field, children }) {
  const found = finding && (
    <Text variant="label" tone={finding.tone}>
      {finding.words}
    </Text>
  );
  return (
    <View role="group" aria-label={material.name} style={useStyles().line}>
      <Row top>
        <Words>
          <Text variant="heading">{material.name}</Text>
          <Text variant="caption">{caption}</Text>
          {!isTextLarge() && found}
        </Words>
        <NumberField
          half
          label={label}
          aria-label={`${material.name} ${label.toLowerCase()}`}
          unit={unitWord(material)}
          {...field}
        />
      </Row>
      {isTextLarge() && found}
      {children}
    </View>
  );
}
