import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { Dialog } from '../../dialogs/Dialog.js';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { formatMoment } from '../../utils/dates.js';
import { formatScaled } from '../../utils/numbers.js';
import { counted } from '../../utils/text.js';

const COUNTS = {
  sites: 'Sites',
  workers: 'Workers',
  suppliers: 'Suppliers',
  marks: 'Attendance',
  otherEntries: 'Other entries',
  photos: 'Photos',
};

const useStyles = makeStyles(() => ({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1 },
  figure: { minWidth: '24%' },
  above: { width: '100%' },
  beneath: { minWidth: '45%' },
}));

function Line({ label, figures, ...text }) {
  const styles = useStyles();
  return (
    <Row accessible wrap style={styles.line}>
      <Text variant="caption" style={isTextLarge() ? styles.above : styles.label}>
        {label}
      </Text>
      {figures.map((figure, column) => (
        <Text
          key={column}
          variant="label"
          align="right"
          style={isTextLarge() ? styles.beneath : styles.figure}
          {...text}
        >
          {figure}
        </Text>
      ))}
    </Row>
  );
}

function Comparison({ now, backup }) {
  const columns = now ? [now, backup] : [backup];
  return (
    <View>
      {now && <Line figures={['Now', 'Backup']} variant="caption" />}
      {Object.entries(COUNTS).map(([count, label]) => (
        <Line
          key={count}
          label={label}
          figures={columns.map((books) => formatScaled(books[count], 0))}
          tone={now?.[count] > backup[count] ? 'error' : 'text'}
        />
      ))}
    </View>
  );
}

const lossesOf = ({ present, sitesLost, missingPhotos, photosMayBeOnDrive }) =>
  [
    missingPhotos > 0 &&
      `This backup lacks ${counted(missingPhotos, 'photo')}. Their entries are all there.`,
    missingPhotos > 0 && photosMayBeOnDrive && 'To get the photos too, restore from your drive.',
    sitesLost.length > 0 && `It does not have ${sitesLost.join(', ')}.`,
    present?.later > 0 &&
      `${counted(present.later, 'entry was', 'entries were')} made or changed after it.`,
  ]
    .filter(Boolean)
    .join(' ');

/** Holds an inspected backup beside the present books. Closes with true to replace them. */
export function ReplaceDialog({ backup, close }) {
  const { at, holds, present } = backup;
  const losses = lossesOf(backup);
  const siteNames = holds.siteList.map(({ name }) => name).join(', ');
  return (
    <Dialog
      title="Replace your books?"
      onCancel={close}
      actions={<Button mode="contained" danger label="Replace" onPress={() => close(true)} />}
    >
      <Text>{`This backup is from ${formatMoment(at)}.`}</Text>
      {losses !== '' && <Notice message={losses} />}
      <Comparison now={present?.isEmpty ? null : present} backup={holds} />
      {!present?.isEmpty && (
        <Text variant="caption">
          Everything now in Sahul will be replaced. A copy of it is kept first, under Restore.
        </Text>
      )}
      {siteNames !== '' && <Text variant="caption">{`Sites in the backup: ${siteNames}`}</Text>}
    </Dialog>
  );
}
