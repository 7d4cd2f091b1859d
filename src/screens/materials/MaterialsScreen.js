import { useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '../../components/Button.js';
import { useLayout } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useSite } from '../../contexts/site.js';
import { useLink, useReadAhead } from '../../hooks/useLink.js';
import { DeliveryList } from './DeliveryList.js';
import { StockList } from './StockList.js';

// Each value names the view's opening reads.
const VIEWS = [
  { value: 'Materials', label: 'Deliveries' },
  { value: 'Stock', label: 'Stock' },
];

export function MaterialsScreen() {
  const link = useLink();
  const site = useSite();
  const [view, setView] = useState('Materials');
  const readAhead = useReadAhead();
  const Shown = view === 'Stock' ? StockList : DeliveryList;
  return (
    <TabScreen>
      <View style={useLayout().inset}>
        <Segments
          label="View"
          options={VIEWS}
          value={view}
          onPressIn={(next) => readAhead(next, { siteId: site.id })}
          onChange={setView}
        />
      </View>
      <Shown key={site.id} siteId={site.id} />
      <AddButton label="Add delivery" {...link('DeliveryForm')} />
    </TabScreen>
  );
}
