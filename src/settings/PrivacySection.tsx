import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { DeleteAllDataSheet } from './DeleteAllDataSheet';

export function PrivacySection(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ListSection title="Your data">
      <ListRow
        icon={ShieldCheck}
        title="Privacy"
        description="What leaves your phone, and when"
        onPress={() => router.push('/privacy')}
      />
      <ListRow
        icon={Trash}
        title="Delete all data"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAllDataSheet onClose={() => setIsConfirming(false)} />}
    </ListSection>
  );
}
