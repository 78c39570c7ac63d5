import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../src/App';
import type { Launch } from '../src/shell/launch';
import type { ControlGroup } from './simulator/controlGroup';
import type { Simulation } from './simulator/simulation';
import { SimulatorPanel } from './simulator/SimulatorPanel';

interface DevAppProps {
  launch: Launch;
  simulation: Promise<Simulation>;
  /** Null hides the simulator panel. */
  groups: ControlGroup[] | null;
}

export function DevApp({ launch, simulation, groups }: DevAppProps): ReactElement {
  const [runningSimulation, setRunningSimulation] = useState<Simulation | null>(null);
  useEffect(() => void simulation.then(setRunningSimulation), [simulation]);
  return (
    <>
      <App launch={launch} />
      {groups && runningSimulation && (
        <SimulatorPanel simulation={runningSimulation} groups={groups} />
      )}
    </>
  );
}
