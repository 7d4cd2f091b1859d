import { useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '../../components/Button.js';
import { useLayout } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { DeliveryList } from '../challans/DeliveryList.js';
import { StockList } from '../stock/StockList.js';

const VIEWS = [
  { value: 'Deliveries', label: 'Deliveries' },
  { value: 'Stock', label: 'Stock' },
];

export function MaterialsScreen() {
  const link = useLink();
  const site = useSite();
  const [view, setView] = useState('Deliveries');
  const Shown = view === 'Stock' ? StockList : DeliveryList;
  return (
    <TabScreen>
      <View style={useLayout().inset}>
        <Segments label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      <Shown key={site.id} siteId={site.id} />
      <AddButton label="Add delivery" {...link('DeliveryForm')} />
    </TabScreen>
  );
}
