import { EmptyState, NoMatches } from '../../components/EmptyState.js';
import { Progress } from '../../components/Progress.js';

export function NothingFound({ isSearching, search }) {
  if (isSearching) return <Progress label="Searching older entries" />;
  if (search) return <NoMatches />;
  return <EmptyState icon="calendar-blank-outline" message="Nothing here. Try other dates." />;
}
