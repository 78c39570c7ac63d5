import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View, type StyleProp, type ViewStyle } from 'react-native';

import { joinMeasurement, UNKNOWN_VALUE, type Measurement } from '../format/measurements';
import { Text, useFontScale, type Tone } from './Text';
import { useTheme } from './theme';
import { FONTS } from './tokens';

interface ValueProps {
  /** A string has no unit ("7:12"). An array is set on one line ("46 h 20 min"). */
  measurement: string | Measurement | Measurement[];
  size?: 104 | 72 | 56 | 36 | 30 | 24;
  tone?: Tone;
}

/** Values grow with the system text size until they reach this size. */
const MAX_SCALED_SIZE = 48;

function getParts(measurement: ValueProps['measurement']): Measurement[] {
  return typeof measurement === 'string'
    ? [{ value: measurement, unit: '' }]
    : [measurement].flat();
}

/** A large numeral with its unit, smaller, on the same baseline. */
export function Value({ measurement, size = 30, tone = 'text' }: ValueProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = size * useFontScale(Math.max(1, MAX_SCALED_SIZE / size));
  const lineHeight = Math.round(fontSize * 1.1);
  const unitStyle = { color: colors.textSecondary, fontSize: Math.round(9 + fontSize * 0.2) };
  return (
    <NativeText
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.value, { color: colors[tone], fontSize, lineHeight, height: lineHeight }]}
    >
      {getParts(measurement).map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 ? ` ${value}` : value}
          {unit !== '' && <NativeText style={unitStyle}> {unit}</NativeText>}
        </Fragment>
      ))}
    </NativeText>
  );
}

interface StatisticProps extends ValueProps {
  label: string;
  align?: 'left' | 'right';
  style?: StyleProp<ViewStyle>;
}

/** A value above its label, spoken as "Distance, 4.2 km". */
export function Statistic({
  label,
  align = 'left',
  style,
  ...value
}: StatisticProps): ReactElement {
  const parts = getParts(value.measurement);
  const spokenValue =
    parts[0].value === UNKNOWN_VALUE ? 'unknown' : parts.map(joinMeasurement).join(' ');
  return (
    <View
      accessible
      aria-label={`${label}, ${spokenValue}`}
      style={[{ alignItems: align === 'left' ? 'flex-start' : 'flex-end' }, style]}
    >
      <Value {...value} />
      <Text variant="label" tone="textSecondary" style={{ textAlign: align }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: FONTS.value, fontVariant: ['tabular-nums'] },
});
