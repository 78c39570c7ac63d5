import type { FakeApp } from './createFakeApp';
import type { SimulatedRider } from './simulatedRider';

/** What scenarios and simulator controls act on. Read `services` again after `relaunch`. */
export interface DevContext extends FakeApp {
  rider: SimulatedRider;
}
