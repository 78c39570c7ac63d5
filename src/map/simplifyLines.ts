import simplify from 'simplify-js';

import type { LonLat } from './routeMap.types';

/** About 1 m, which is less than the line's width at the closest zoom level. */
const INITIAL_TOLERANCE_DEG = 0.00001;

export function countVertices(lines: LonLat[][]): number {
  return lines.reduce((count, line) => count + line.length, 0);
}

function simplifyLine(line: LonLat[], toleranceDeg: number): LonLat[] {
  if (line.length <= 2) return line;
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDeg, true).map(({ x, y }) => [x, y]);
}

/**
 * Simplifies `lines` with a growing tolerance until they total at most `maxVertexCount` vertices.
 * Every line keeps its end points, so the limit is at least two vertices per line.
 */
export function simplifyLines(lines: LonLat[][], maxVertexCount: number): LonLat[][] {
  const vertexLimit = Math.max(maxVertexCount, lines.length * 2);
  let simplified = lines;
  let toleranceDeg = INITIAL_TOLERANCE_DEG;
  do {
    simplified = simplified.map((line) => simplifyLine(line, toleranceDeg));
    toleranceDeg *= 2;
  } while (countVertices(simplified) > vertexLimit);
  return simplified;
}
