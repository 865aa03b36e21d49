import { TAG_PALETTE } from '@tuckreel/core/tags/palette.js';
import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';

export function ColorSwatches({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Colour" className="-mx-1 flex-row flex-wrap gap-y-1">
      {TAG_PALETTE.map(({ name, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          className="w-[16.6%] items-center"
        >
          <View
            className={clsx(
              'rounded-full border-2 p-0.5',
              color === value ? 'border-ink' : 'border-transparent',
            )}
          >
            <View
              className="h-10 w-10 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {color === value && <Icon icon={Check} tone="on-badge" />}
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
