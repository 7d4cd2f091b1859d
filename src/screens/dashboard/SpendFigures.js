import { FigureCard, FigureGrid } from '../../components/Figures.js';
import { SPEND_HEADS } from '../../constants/entries.js';
import { BUDGET_LEVELS } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { toCollectFigure } from '../../reports/wording.js';
import { roundIfLarge } from '../../utils/money.js';

function remainingWords({ remaining }, money) {
  if (remaining === null) return BUDGET_LEVELS.none.label;
  return remaining < 0 ? `${money(-remaining)} over` : money(remaining);
}

/** The dashboard's cards. Each opens what is behind it. */
export function SpendFigures({ spend, range }) {
  const link = useLink();
  const site = useSite();
  const exact = useMoney();
  const money = (paise) => exact(roundIfLarge(paise));
  return (
    <FigureGrid>
      <FigureCard
        label="Total spend"
        value={money(spend.total)}
        tone="primary"
        {...link('Spend', { range })}
      />
      <FigureCard
        label="Budget remaining"
        value={remainingWords(spend, money)}
        tone={BUDGET_LEVELS[spend.level].tone}
        {...link('SiteForm', { id: site.id })}
      />
      {Object.entries(SPEND_HEADS).map(([head, { label }]) => (
        <FigureCard
          key={head}
          wide={head === 'other'}
          label={`${label} cost`}
          value={money(spend[head])}
          {...link('Spend', { head, range })}
        />
      ))}
      {spend.everReceived > 0 && (
        <FigureCard
          label="Received"
          value={money(spend.received)}
          tone="success"
          {...link('Client')}
        />
      )}
      {spend.toCollect !== null && (
        <FigureCard {...toCollectFigure(spend.toCollect, money)} {...link('Client')} />
      )}
    </FigureGrid>
  );
}
