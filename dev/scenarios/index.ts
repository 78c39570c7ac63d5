import type { Scenario } from './scenario';
import { appScenarios } from './app';

export const SCENARIOS: Scenario[] = [...appScenarios];
