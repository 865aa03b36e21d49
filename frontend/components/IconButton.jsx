import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

export function IconButton({ label, icon, tone, size, ...props }) {
  return (
    <Touchable aria-label={label} className="h-11 w-11 items-center justify-center" {...props}>
      <Icon icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}
