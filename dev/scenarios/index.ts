import type { Scenario } from './scenario';
import { appScenarios } from './app';
import { boardScenarios } from './board';
import { historyScenarios } from './history';
import { onboardingScenarios } from './onboarding';
import { rangeScenarios } from './range';
import { rideScenarios } from './ride';
import { rideDetailScenarios } from './rideDetail';
import { settingsScenarios } from './settings';
import { watchScenarios } from './watch';

export const SCENARIOS: Scenario[] = [
  ...onboardingScenarios,
  ...boardScenarios,
  ...rideScenarios,
  ...rangeScenarios,
  ...historyScenarios,
  ...rideDetailScenarios,
  ...settingsScenarios,
  ...appScenarios,
  ...watchScenarios,
];
