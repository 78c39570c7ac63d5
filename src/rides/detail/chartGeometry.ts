import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';

import { splitSamplesAtGaps, type ChartSample } from './chartSamples';
import type { ChartSeries } from './chartSeries';

export interface ChartGeometry {
  /** From ride duration in seconds to pt. */
  xScale: ScaleLinear<number, number>;
  /** From the series' value to pt. */
  yScale: ScaleLinear<number, number>;
  linePath: string;
  areaPath: string;
}

/** Keeps the stroke inside the drawing. */
const STROKE_MARGIN = 2;

export function createChartGeometry(
  series: ChartSeries,
  samples: ChartSample[],
  { durationSec, width }: { durationSec: number; width: number },
): ChartGeometry {
  const xScale = scaleLinear([0, Math.max(1, durationSec)], [0, width]).clamp(true);
  const yScale = scaleLinear(series.domain, [series.height - STROKE_MARGIN, STROKE_MARGIN]);
  const runs = splitSamplesAtGaps(samples).map((run) =>
    run.flatMap((sample): [number, number][] => {
      const value = series.getValue(sample);
      return value === null ? [] : [[xScale(sample.durationSec), yScale(value)]];
    }),
  );
  const areaShape = area()
    .curve(curveMonotoneX)
    .y0(series.height)
    .y1(([, y]) => y);
  const lineShape = areaShape.lineY1();
  return {
    xScale,
    yScale,
    linePath: runs.map((vertices) => lineShape(vertices)).join(''),
    areaPath: runs.map((vertices) => areaShape(vertices)).join(''),
  };
}
