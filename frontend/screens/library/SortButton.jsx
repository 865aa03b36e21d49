import { SortMenu } from '../../components/SortMenu.jsx';
import { updateFilter, useFilterStore } from '../../store/filterStore.js';

const SORT_LABELS = { newest: 'Newest', oldest: 'Oldest', title: 'Title A–Z' };

export function SortButton() {
  const sortOrder = useFilterStore((state) => state.sortOrder);
  return (
    <SortMenu
      labels={SORT_LABELS}
      value={sortOrder}
      onChange={(value) => updateFilter({ sortOrder: value })}
    />
  );
}
