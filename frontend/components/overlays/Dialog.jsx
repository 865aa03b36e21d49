import { ScrollView, View } from 'react-native';

import { Button } from '../Button.jsx';
import { ButtonRow } from '../ButtonRow.jsx';
import { Text } from '../Text.jsx';
import { FadeView } from '../FadeView.jsx';
import { Overlay } from './Overlay.jsx';

const CENTERED_STYLE = { margin: 'auto', width: '90%', maxWidth: 360, maxHeight: '80%' };

/** Asks for a confirmation while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}) {
  return (
    <Overlay label={title} onClose={onCancel}>
      <FadeView style={CENTERED_STYLE}>
        <View className="shrink gap-5 rounded-2xl bg-raised p-5">
          <ScrollView contentContainerClassName="gap-2" alwaysBounceVertical={false}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </ScrollView>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </ButtonRow>
        </View>
      </FadeView>
    </Overlay>
  );
}
