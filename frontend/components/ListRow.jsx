import clsx from 'clsx';
import { View } from 'react-native';

import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A row of icon, title, description and `trailing` control. It is a button when `onPress` is set. */
export function ListRow({
  icon,
  iconTone = 'ink',
  title,
  description,
  trailing,
  isDestructive = false,
  isBusy = false,
  className,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      // Without a label, TalkBack renames a row to "busy" for good.
      aria-label={props.onPress && [title, description].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isBusy}
      className={clsx('min-h-14 flex-row items-center gap-3.5 py-2.5', className)}
      {...props}
    >
      {icon && <Icon icon={icon} tone={isDestructive ? 'danger' : iconTone} size={20} />}
      <View className="flex-1">
        <Text variant="label" tone={isDestructive ? 'danger' : 'ink'}>
          {title}
        </Text>
        {description && (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {isBusy ? <Spinner /> : trailing}
    </Container>
  );
}
