import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow.jsx';
import { SheetHeader } from '../../components/overlays/SheetHeader.jsx';

export function TagMenu({ tag, canMerge, onChoose }) {
  return (
    <View>
      <SheetHeader title={tag.name} />
      <ListRow icon={Pencil} title="Rename or recolour" onPress={() => onChoose('edit')} />
      {canMerge && (
        <ListRow icon={Merge} title="Merge into…" onPress={() => onChoose('chooseTarget')} />
      )}
      <ListRow icon={Trash} title="Delete" isDestructive onPress={() => onChoose('delete')} />
    </View>
  );
}
