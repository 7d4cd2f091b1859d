import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard } from '../../components/Figures.js';
import { List } from '../../components/List.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { stockOverview } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { useChooseMaterial } from './MaterialField.js';
import { StockCard } from './StockCard.js';

const rowKey = ({ material }) => material.id;

export function StockList({ siteId }) {
  const link = useLink();
  const navigation = useNavigation();
  const money = useMoney();
  const overview = useRead(stockOverview, { siteId });
  const chooseMaterial = useChooseMaterial();
  const countAnother = () =>
    chooseMaterial().then(
      (materialId) => materialId && navigation.navigate('CountForm', { materialId }),
    );
  return (
    <List
      rows={overview?.rows}
      rowKey={rowKey}
      firstRows={3}
      spaced
      header={
        overview?.loss > 0 && (
          <FigureCard
            label="Lost to waste and shortages"
            value={money(overview.loss)}
            tone="error"
          />
        )
      }
      renderRow={(summary) => <StockCard summary={summary} withRegister />}
      empty={
        <EmptyState
          icon="warehouse"
          message="Nothing is in stock at this site yet."
          action="Log the first delivery"
          {...link('DeliveryForm')}
        />
      }
      footer={overview && <Button label="Count stock already on site" onPress={countAnother} />}
    />
  );
}
