import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { View } from 'react-native';

import { CheckMark } from './CheckMark.jsx';
import { IconButton } from './IconButton.jsx';
import { ListRow } from './ListRow.jsx';
import { Sheet } from './overlays/Sheet.jsx';
import { SheetHeader } from './overlays/SheetHeader.jsx';

/** A header button that opens a choice of sort orders. `labels` maps each value to its label. */
export function SortMenu({ labels, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseOption(optionValue) {
    onChange(optionValue);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton label="Sort" icon={ArrowUpDown} onPress={() => setIsOpen(true)} />
      <Sheet label="Sort by" onClose={() => setIsOpen(false)}>
        {isOpen && (
          <View role="radiogroup">
            <SheetHeader title="Sort by" />
            {Object.entries(labels).map(([optionValue, label]) => (
              <ListRow
                key={optionValue}
                role="radio"
                aria-checked={optionValue === value}
                title={label}
                trailing={<CheckMark checked={optionValue === value} />}
                onPress={() => chooseOption(optionValue)}
              />
            ))}
          </View>
        )}
      </Sheet>
    </>
  );
}
