import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text, useFontScale } from './Text';
import { useTheme } from './theme';
import { FONTS, RADII, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
}

/** A labelled input with its error and, given `maxLength`, its character count. */
export function TextField({ label, error, ...input }: TextFieldProps): ReactElement {
  const { scheme, colors } = useTheme();
  const fontSize = 17 * useFontScale(2);
  const isAtLimit = input.value.length === input.maxLength;
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" tone="textSecondary">
          {label}
        </Text>
        {input.maxLength !== undefined && (
          <Text variant="footnote" tone={isAtLimit ? 'warning' : 'textSecondary'}>
            {input.value.length} / {input.maxLength}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { fontSize, color: colors.text, backgroundColor: colors.surfaceRaised },
        ]}
        {...input}
      />
      {error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    fontFamily: FONTS.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 140, textAlignVertical: 'top' },
});
