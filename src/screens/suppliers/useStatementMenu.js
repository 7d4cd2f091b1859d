import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useServices, useMoney } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { khataStatement, khataMessage } from '../../reports/khataStatement.js';
import { formatPeriod } from '../../utils/dates.js';

/** Offers the ways to hand over a khata's statement for a range. With no `siteId` it is for all sites. */
export function useStatementMenu(scope, range) {
  const { outbox } = useServices();
  const { khata } = useBooks();
  const money = useMoney();
  const { menu } = useOverlays();
  const [act] = useAction();
  const send = (how, write) => () =>
    act(
      async () => how(write(await khata.statement({ ...scope, ...range }), money)),
      'No statement was made',
    );
  return () =>
    menu(`Statement for ${range.from ? formatPeriod(range) : 'all time'}`, [
      { icon: 'file-pdf-box', label: 'Share PDF', onPress: send(outbox.sharePdf, khataStatement) },
      { icon: 'printer-outline', label: 'Print', onPress: send(outbox.print, khataStatement) },
      {
        icon: 'message-text-outline',
        label: 'Send a short summary',
        caption: 'For WhatsApp or SMS',
        onPress: send(outbox.shareText, khataMessage),
      },
    ]);
}
