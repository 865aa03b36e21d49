import clsx from 'clsx';

import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const VARIANTS = {
  primary: { surfaceClass: 'bg-accent', tone: 'on-accent' },
  secondary: { surfaceClass: 'border border-muted', tone: 'ink' },
  danger: { surfaceClass: 'bg-danger', tone: 'on-accent' },
  text: { tone: 'accent' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  className,
  ...props
}) {
  const { surfaceClass, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2',
        surfaceClass,
        className,
      )}
      {...props}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
