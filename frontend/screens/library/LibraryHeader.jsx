import Bookmark from 'lucide-react-native/icons/bookmark';

import { AccentGradient } from '../../components/AccentGradient.jsx';
import { Icon } from '../../components/Icon.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { SortButton } from './SortButton.jsx';

export function LibraryHeader({ canSort }) {
  const logo = (
    <AccentGradient className="ml-2.5 mr-2 h-[30px] w-[30px] items-center justify-center rounded-lg">
      <Icon icon={Bookmark} tone="on-accent" size={17} />
    </AccentGradient>
  );
  return (
    <ScreenHeader title="Tuckreel" leading={logo}>
      {canSort && <SortButton />}
    </ScreenHeader>
  );
}
