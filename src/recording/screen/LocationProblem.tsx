import type { ReactElement } from 'react';

import type { LocationAccess } from '../../location/locationService.types';
import { useServices } from '../../ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

type BlockedAccess = Exclude<LocationAccess, 'granted' | 'undetermined'>;

const EXPLANATIONS: Record<BlockedAccess, { title: string; message: string }> = {
  denied: {
    title: 'Location is needed to ride',
    message: 'Allow location for Camber so it can draw your route and measure speed and distance.',
  },
  approximate: {
    title: 'Turn on precise location',
    message: 'An approximate location is too rough to follow your route or measure your speed.',
  },
  servicesOff: {
    title: 'Location is switched off',
    message: "Turn on location in your phone's settings so Camber can record your route.",
  },
};

export function isAccessBlocked(access: LocationAccess): access is BlockedAccess {
  return access in EXPLANATIONS;
}

/** Replaces the Ride screen while no ride can start. */
export function LocationProblemScreen({ access }: { access: BlockedAccess }): ReactElement {
  const { systemUi } = useServices();
  return (
    <Screen title="Ride">
      <EmptyState
        illustration="location"
        {...EXPLANATIONS[access]}
        action={{ label: 'Open Settings', onPress: () => systemUi.openSettings() }}
      />
    </Screen>
  );
}

/** For access that is lost during a ride, whose controls must stay within reach. */
export function LocationProblemNotice({ access }: { access: BlockedAccess }): ReactElement {
  const { systemUi } = useServices();
  return (
    <Notice
      fill="floating"
      {...EXPLANATIONS[access]}
      action={{ label: 'Open Settings', onPress: () => systemUi.openSettings() }}
    />
  );
}
