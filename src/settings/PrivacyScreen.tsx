import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../ServicesContext';
import { Illustration } from '../ui/Illustration';
import { ListSection } from '../ui/ListSection';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { PrivacyFact } from './PrivacyFact';

function OutgoingDataSection(): ReactElement {
  const { storeName } = useServices().health;
  return (
    <ListSection title="What leaves Camber">
      <PrivacyFact
        icon={MapIcon}
        title="Map requests"
        description="Maps load from OpenFreeMap, which sees your IP address and the areas shown, as any website would. Your route is drawn on your phone. This is Camber's only use of the internet."
      />
      <PrivacyFact
        icon={Share}
        title="Files you export"
        description="They go only where you send them. They hold your exact routes, including where each ride starts and ends."
      />
      <PrivacyFact
        icon={HeartPulse}
        title="Workouts, if you allow it"
        description={`With health logging on, each saved ride and its route goes to ${storeName}, whose own settings decide whether it syncs. Camber reads none of your other health data.`}
      />
      <PrivacyFact
        icon={Bluetooth}
        title="Board commands"
        description="Your board receives the mode and lights you choose, and nothing about you."
      />
      {Platform.OS !== 'android' && (
        <PrivacyFact
          icon={Watch}
          title="Your Apple Watch"
          description="It receives your units, haptics setting and board details, and sends its rides to this phone. Its map loads from Apple Maps."
        />
      )}
    </ListSection>
  );
}

function LocalDataSection(): ReactElement {
  return (
    <ListSection title="What stays on your phone">
      <PrivacyFact
        icon={MapPin}
        title="Your location"
        description="It is stored only as part of a ride you record."
      />
      <PrivacyFact
        icon={CloudOff}
        title="Rides, board and settings"
        description="They are left out of cloud backups. Export your rides to keep a copy or move to a new phone."
      />
      <PrivacyFact
        icon={Trash}
        title="Until you delete it"
        description="Delete all data, in Settings, removes all of it along with saved map tiles."
      />
    </ListSection>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" isPushed>
      <View style={styles.introduction}>
        <Illustration name="rides" height={150} />
        <Text variant="heading" style={styles.centered}>
          Your rides are yours
        </Text>
        <Text tone="textSecondary" style={styles.centered}>
          Camber has no account, no ads, no tracking and no analytics.
        </Text>
      </View>
      <OutgoingDataSection />
      <LocalDataSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  centered: { textAlign: 'center' },
});
