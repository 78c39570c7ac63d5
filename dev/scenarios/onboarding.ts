import type { BluetoothAccess } from '../../src/board/boardService.types';
import type { LocationAccess } from '../../src/location/locationService.types';
import type { FakeHealthAccess } from '../fakes/fakeHealthSink';
import type { Scenario } from './scenario';

const STEP_NAMES = ['bluetooth', 'location', 'health'] as const;

function createScenario(
  stepName: (typeof STEP_NAMES)[number],
  stateName: string,
  { prepare, presses }: Pick<Scenario, 'prepare' | 'presses'> = {},
): Scenario {
  return {
    name: `onboarding-${stepName}-${stateName}`,
    path: `/onboarding?step=${STEP_NAMES.indexOf(stepName)}`,
    presses,
    async prepare(context) {
      context.services.settings.updateSettings({ hasCompletedOnboarding: false });
      await prepare?.(context);
    },
  };
}

function createBluetoothScenario(access: BluetoothAccess): Scenario {
  return createScenario('bluetooth', access, {
    prepare({ fakes, services }) {
      fakes.boardLink.setPromptResult(access);
      return services.board.requestAccess();
    },
  });
}

function createLocationScenario(access: LocationAccess, stateName: string = access): Scenario {
  return createScenario('location', stateName, {
    prepare({ fakes, services }) {
      fakes.locationSource.setRequestResult(access);
      return services.location.requestAccess();
    },
  });
}

function createHealthScenario(access: FakeHealthAccess): Scenario {
  return createScenario('health', access, {
    prepare({ fakes, services }) {
      fakes.healthSink.setAccess(access);
      return services.health.enableLogging();
    },
  });
}

export const onboardingScenarios: Scenario[] = [
  createScenario('bluetooth', 'undecided'),
  createBluetoothScenario('granted'),
  createBluetoothScenario('denied'),
  createBluetoothScenario('off'),
  createBluetoothScenario('unsupported'),
  createScenario('bluetooth', 'skipped', { presses: ['Skip for now', 'Back'] }),

  createScenario('location', 'undecided'),
  createLocationScenario('granted'),
  createLocationScenario('denied'),
  createLocationScenario('approximate'),
  createLocationScenario('servicesOff', 'services-off'),
  createScenario('location', 'skipped', { presses: ['Skip for now', 'Back'] }),

  createScenario('health', 'undecided'),
  createHealthScenario('granted'),
  createHealthScenario('partial'),
  createHealthScenario('denied'),
  createHealthScenario('unavailable'),
  createScenario('health', 'skipped', { presses: ['Skip for now'] }),
];
