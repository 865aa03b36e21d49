import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import { Icon } from './Icon.jsx';

/** @param {{ checked: boolean | 'mixed' }} props */
export function CheckMark({ checked }) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        checked ? 'border-accent bg-accent' : 'border-muted bg-raised',
      )}
    >
      {checked && <Icon icon={checked === 'mixed' ? Minus : Check} tone="on-accent" size={16} />}
    </View>
  );
}
