import { Text } from './Text.jsx';
import { useAnnouncement } from './useAnnouncement.js';

export function ErrorText({ message, className }) {
  useAnnouncement(message);
  return (
    <Text variant="detail" tone="danger" role="alert" className={className}>
      {message}
    </Text>
  );
}
