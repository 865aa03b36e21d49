import { getPlatformName, PLATFORM_IDS } from '@tuckreel/core/platforms/index.js';

import { Pill } from '../../../components/Pill.jsx';
import { updateFilter, useFilterStore } from '../../../store/filterStore.js';
import { FilterRow } from './FilterRow.jsx';

export function PlatformFilterRow() {
  const activePlatform = useFilterStore((state) => state.platform);
  return (
    <FilterRow label="Filter by platform">
      {[null, ...PLATFORM_IDS].map((platform) => (
        <Pill
          key={platform ?? 'all'}
          role="radio"
          label={platform ? getPlatformName(platform) : 'All'}
          isActive={platform === activePlatform}
          onPress={() => updateFilter({ platform: platform === activePlatform ? null : platform })}
        />
      ))}
    </FilterRow>
  );
}
