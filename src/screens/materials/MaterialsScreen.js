import { useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '../../components/Button.js';
import { useLayout } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useSite } from '../../contexts/site.js';
import { DeliveryList } from './DeliveryList.js';
import { StockList } from './StockList.js';

const VIEWS = [
  { value: 'deliveries', label: 'Deliveries' },
  { value: 'stock', label: 'Stock' },
];

export function MaterialsScreen({ navigation }) {
  const site = useSite();
  const [view, setView] = useState('deliveries');
  const addDelivery = () => navigation.navigate('DeliveryForm');
  const Shown = view === 'stock' ? StockList : DeliveryList;
  return (
    <TabScreen>
      <View style={useLayout().inset}>
        <Segments label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      <Shown key={site.id} siteId={site.id} navigation={navigation} onAdd={addDelivery} />
      <AddButton label="Add delivery" onPress={addDelivery} />
    </TabScreen>
  );
}
