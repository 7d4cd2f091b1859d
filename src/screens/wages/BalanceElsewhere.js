import { useNavigation } from '@react-navigation/native';
import { useBalance } from '../../components/Figures.js';
import { Notice } from '../../components/Notice.js';

/** A worker's balance at another site. It is never added to this site's. */
export function BalanceElsewhere({ siteId, siteName, workerId, due }) {
  const navigation = useNavigation();
  const balance = useBalance();
  return (
    <Notice
      icon="swap-horizontal"
      message={`At ${siteName}: ${balance(due).value}`}
      action={due < 0 && 'Bring advance here'}
      onPress={() =>
        navigation.navigate('MoveAdvance', {
          fromSiteId: siteId,
          siteName,
          workerId,
          advance: -due,
        })
      }
    />
  );
}
