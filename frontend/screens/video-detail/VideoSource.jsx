import { getPlatformName } from '@tuckreel/core/platforms/index.js';
import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';

import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { formatDay } from '../../messages/format.js';

export function VideoSource({ video }) {
  const openLink = useOpenLink();
  const parts = [
    getPlatformName(video.platform),
    video.authorName,
    `Saved ${formatDay(video.createdAt)}`,
  ];
  return (
    <View>
      <Text variant="detail" tone="muted">
        {parts.filter(Boolean).join(' · ')}
      </Text>
      <Touchable
        role="link"
        hitSlop={4}
        onPress={() => openLink(video.url)}
        className="min-h-9 flex-row items-center gap-2"
      >
        <Icon icon={Link} tone="accent" size={14} />
        <Text variant="detail" tone="accent" numberOfLines={1} className="shrink">
          {video.url.replace(/^https:\/\/(www\.)?/i, '')}
        </Text>
      </Touchable>
    </View>
  );
}
