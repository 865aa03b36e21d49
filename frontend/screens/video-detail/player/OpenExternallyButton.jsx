import ExternalLink from 'lucide-react-native/icons/external-link';

import { Button } from '../../../components/Button.jsx';
import { useOpenLink } from '../../../hooks/useOpenLink.js';

export function OpenExternallyButton({ url }) {
  const openLink = useOpenLink();
  return (
    <Button
      label="Open in app/browser"
      icon={ExternalLink}
      className="shrink"
      onPress={() => openLink(url)}
    />
  );
}
