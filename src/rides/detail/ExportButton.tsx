import Braces from 'lucide-react-native/icons/braces';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/tokens';

interface ExportProps {
  rideId: string;
  hasRoute: boolean;
}

function ExportSheet(props: ExportProps & { onClose: () => void }): ReactElement {
  const { rideId, hasRoute, onClose } = props;
  const { transfer } = useServices();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  // The rider closes this sheet. On iOS the export can resolve while the share sheet still covers
  // it, and unmounting then would leave an empty modal that blocks every touch.
  async function exportRide(format: 'json' | 'gpx'): Promise<void> {
    if (status === 'exporting') return;
    setStatus('exporting');
    try {
      await transfer.exportRide(rideId, format);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title="Export ride"
      subtitle={hasRoute ? 'The file includes your exact route.' : undefined}
      onClose={onClose}
    >
      <View style={styles.rows}>
        {hasRoute && (
          <ListRow
            title="Export GPX"
            description="For Strava, Komoot and other apps"
            icon={Route}
            onPress={() => exportRide('gpx')}
          />
        )}
        <ListRow
          title="Export JSON"
          description="Every detail, ready to import into Camber"
          icon={Braces}
          onPress={() => exportRide('json')}
        />
      </View>
      {status === 'failed' && (
        <Notice
          title="Couldn't export this ride"
          message="Your phone may be out of storage. Free some space and try again."
          fill="surfaceRaised"
        />
      )}
    </Sheet>
  );
}

export function ExportButton(props: ExportProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label="Export" fill="glass" onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg, gap: SPACING.xs },
});
