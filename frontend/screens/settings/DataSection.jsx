import Receipt from 'lucide-react-native/icons/receipt';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ListGroup } from '../../components/ListGroup.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { useRestorePurchases } from '../../hooks/usePremium.js';
import { EraseDialog } from './EraseDialog.jsx';

export function DataSection() {
  const restorePurchases = useRestorePurchases();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  return (
    <Section title="Your data" tone="accent">
      <ListGroup>
        <ListRow
          icon={Receipt}
          iconTone="accent"
          title="Restore purchases"
          isBusy={restorePurchases.isPending}
          onPress={() => restorePurchases.mutate()}
        />
        <ListRow
          icon={Trash}
          title="Erase all data"
          isDestructive
          onPress={() => setIsConfirmingErase(true)}
        />
      </ListGroup>
      {isConfirmingErase && <EraseDialog onClose={() => setIsConfirmingErase(false)} />}
    </Section>
  );
}
