import type { Scenario } from './scenario';
import { appScenarios } from './app';
import { historyScenarios } from './history';
import { onboardingScenarios } from './onboarding';
import { rideScenarios } from './ride';
import { rideDetailScenarios } from './rideDetail';
import { settingsScenarios } from './settings';

export const SCENARIOS: Scenario[] = [
  ...onboardingScenarios,
  ...rideScenarios,
  ...historyScenarios,
  ...rideDetailScenarios,
  ...settingsScenarios,
  ...appScenarios,
];
