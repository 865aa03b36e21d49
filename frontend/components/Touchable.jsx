import clsx from 'clsx';
import { Pressable } from 'react-native';

/** The base of every control: it has a role, and shows when it is pressed or disabled. */
export function Touchable({ className, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={clsx('active:opacity-60', disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
