import { View } from 'react-native';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { Card } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { useLink } from '../../hooks/useLink.js';

const STEPS = {
  figures: {
    icon: 'numeric-1-circle-outline',
    label: 'Starting figures',
    caption: 'Spent and received so far',
    screen: 'EarlierForm',
  },
  workers: {
    icon: 'numeric-2-circle-outline',
    label: 'Your workers',
    caption: 'With what each is owed',
    screen: 'Workers',
  },
  suppliers: {
    icon: 'numeric-3-circle-outline',
    label: 'Your suppliers and gangs',
    caption: 'With each opening balance',
    screen: 'Suppliers',
  },
  stock: {
    icon: 'numeric-4-circle-outline',
    label: 'Material on hand',
    caption: 'Count what is at the site',
    screen: 'CountSheet',
  },
};

/** The steps that bring a running site's notebook in. A site that starts from nothing needs none. */
export function FirstSteps({ done }) {
  const link = useLink();
  return (
    <MoreDetails label="Already running? Bring in your notebook" open={done.figures}>
      <Card title="Bring in your notebook">
        <View>
          {Object.entries(STEPS).map(([step, { icon, screen, label, caption }]) => (
            <MenuRow
              key={step}
              icon={done[step] ? 'check-circle' : icon}
              label={label}
              caption={done[step] ? 'Entered' : caption}
              {...link(screen)}
            />
          ))}
        </View>
      </Card>
    </MoreDetails>
  );
}
