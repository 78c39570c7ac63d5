import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import type { ChartGeometry } from './chartGeometry';
import type { ChartSeries } from './chartSeries';

interface ChartPlotProps {
  series: ChartSeries;
  geometry: ChartGeometry;
  width: number;
}

export const ChartPlot = memo(function ChartPlot({
  series,
  geometry,
  width,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const color = colors[series.color];
  const referenceY = series.referenceValue === null ? null : geometry.yScale(series.referenceValue);
  return (
    <Svg width={width} height={series.height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      {referenceY !== null && (
        <Line
          x2={width}
          y1={referenceY}
          y2={referenceY}
          stroke={colors.textSecondary}
          strokeDasharray={[2, 4]}
        />
      )}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
