import clsx from 'clsx';

import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A round button. With `isActive` it is a choice, filled with the accent while chosen. */
export function Pill({ label, icon, isActive, ...props }) {
  const tone = isActive ? 'on-accent' : 'ink';
  return (
    <Touchable
      aria-checked={isActive}
      hitSlop={4}
      className={clsx(
        'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5',
        isActive ? 'bg-accent' : 'bg-panel',
      )}
      {...props}
    >
      {icon && <Icon icon={icon} tone={tone} size={15} />}
      <Text variant="chip" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
