import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '../../components/AddButton.js';
import { Button } from '../../components/Button.js';
import { Row, useLayout } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { moveWhenRead } from '../../queries/moveWhenRead.js';
import { useReadAhead } from '../../queries/useReadAhead.js';
import { DeliveryList } from '../challans/DeliveryList.js';
import { StockList } from '../stock/StockList.js';
import { WorkList } from '../works/WorkList.js';

const VIEWS = [
  { value: 'Deliveries', label: 'Deliveries' },
  { value: 'Stock', label: 'Stock' },
  { value: 'Works', label: 'Works' },
];
const LISTS = { Deliveries: DeliveryList, Stock: StockList, Works: WorkList };

/** Each row of stock ends in a button, which a floating + would cover. */
function StockActions() {
  const link = useLink();
  return (
    <Row>
      <Button grow mode="outlined" label="Count everything" {...link('CountSheet')} />
      <Button grow mode="contained" label="Add delivery" {...link('DeliveryForm')} />
    </Row>
  );
}

function WorkActions() {
  const link = useLink();
  return (
    <Row>
      <Button grow mode="outlined" label="Norms" {...link('Norms')} />
      <Button grow mode="contained" label="Add work" {...link('WorkForm')} />
    </Row>
  );
}

const FOOTERS = { Stock: <StockActions />, Works: <WorkActions /> };

/** A link can ask for a view. It is not kept in the route, where each change redraws both navigators. */
function useView(navigation, asked) {
  const [view, setView] = useState('Deliveries');
  if (asked && asked !== view) setView(asked);
  useEffect(() => {
    if (asked) navigation.setParams({ view: undefined });
  }, [navigation, asked]);
  return [view, setView];
}

export function MaterialsScreen({ navigation, route }) {
  const link = useLink();
  const site = useSite();
  const [view, setView] = useView(navigation, route.params?.view);
  const readAhead = useReadAhead();
  const show = (next) =>
    moveWhenRead(readAhead(LISTS[next].opensWith({ siteId: site.id })), () => setView(next));
  const Shown = LISTS[view];
  return (
    <TabScreen actions={<Button label="Day’s use" {...link('DayUse')} />} footer={FOOTERS[view]}>
      <View style={useLayout().inset}>
        <Segments label="View" options={VIEWS} value={view} onChange={show} />
      </View>
      <Shown key={site.id} siteId={site.id} />
      {view === 'Deliveries' && <AddButton label="Add delivery" {...link('DeliveryForm')} />}
    </TabScreen>
  );
}
