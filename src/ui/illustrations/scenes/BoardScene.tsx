import type { ReactElement } from 'react';

import { Block, Ground, Road, Tree } from '../scenery';
import { Skateboard } from '../Skateboard';

export function BoardScene(): ReactElement {
  return (
    <>
      <Ground>
        <Road />
      </Ground>
      <Block position={[-54, -58, 0]} size={[26, 26, 44]} />
      <Block position={[-22, -58, 0]} size={[26, 26, 28]} />
      <Tree position={[20, -58, 0]} scale={1.15} />
      <Tree position={[50, -58, 0]} scale={0.85} />
      <Skateboard position={[0, 12, 0]} />
    </>
  );
}
