import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { COLORS, FONTS, RADII, SPACING } from '../../src/ui/tokens';
import type { ControlGroup } from './controlGroup';
import type { Simulation } from './simulation';

interface SimulatorPanelProps {
  simulation: Simulation;
  groups: ControlGroup[];
}

const TIME_SCALES = [0, 1, 10, 60];

function Chip(props: { label: string; isSelected?: boolean; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={props.onPress}
      style={({ pressed }) => [styles.chip, (pressed || props.isSelected) && styles.selectedChip]}
    >
      <Text style={styles.chipText}>{props.label}</Text>
    </Pressable>
  );
}

export function SimulatorPanel({ simulation, groups }: SimulatorPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const timeScale = useStore(simulation.timeScale);
  return (
    <View style={styles.overlay}>
      <Pressable role="button" onPress={() => setIsOpen(!isOpen)} style={styles.handle}>
        <Text style={styles.heading}>{isOpen ? 'Hide simulator' : 'Simulator'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text style={styles.heading}>Time</Text>
          <View style={styles.chips}>
            {TIME_SCALES.map((scale) => (
              <Chip
                key={scale}
                label={`${scale}×`}
                isSelected={scale === timeScale}
                onPress={() => simulation.timeScale.setState(scale, true)}
              />
            ))}
          </View>
          {groups.map(({ title, controls }) => (
            <View key={title} style={styles.group}>
              <Text style={styles.heading}>{title}</Text>
              <View style={styles.chips}>
                {controls.map(({ label, run }) => (
                  <Chip key={label} label={label} onPress={() => run(simulation.context)} />
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const colors = COLORS.dark;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
  panel: {
    flexGrow: 0,
    width: '96%',
    maxWidth: 480,
    maxHeight: '45%',
    marginTop: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  content: { gap: SPACING.sm, padding: SPACING.md },
  group: { gap: SPACING.sm },
  heading: { fontFamily: FONTS.strong, fontSize: 12, color: colors.textSecondary },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  selectedChip: { backgroundColor: COLORS.light.accentText },
  chipText: { fontFamily: FONTS.strong, fontSize: 13, color: colors.text },
});
