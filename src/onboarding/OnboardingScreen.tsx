import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../ServicesContext';
import { useUpdateSettings } from '../settings/useSetting';
import { BackButton } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { OutcomeNotice } from './OutcomeNotice';
import { PermissionCard } from './PermissionCard';
import { StepActions } from './StepActions';
import { StepIndicator } from './StepIndicator';
import { usePermissionSteps } from './usePermissionSteps';

/** Returns the function that ends onboarding. The root layout then replaces it with Board. */
function useCompleteOnboarding(): () => void {
  const { health } = useServices();
  const updateSettings = useUpdateSettings();
  return () => {
    const isHealthDenied = health.store.getState().access === 'denied';
    updateSettings({ hasCompletedOnboarding: true, ...(isHealthDenied && { healthOn: false }) });
  };
}

/** Each step is its own stack entry, so the system's back button and back swipe work. */
export function OnboardingScreen(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const steps = usePermissionSteps();
  const completeOnboarding = useCompleteOnboarding();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [hasContinued, setHasContinued] = useState(false);

  const requestedIndex = Number(useLocalSearchParams().step);
  const stepIndex = requestedIndex in steps ? requestedIndex : 0;
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const hasNotice = step.outcome !== null || hasContinued;

  function openNextStep(): void {
    setHasContinued(true);
    router.push({ pathname: '/onboarding', params: { step: stepIndex + 1 } });
  }

  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };
  return (
    <View style={[styles.screen, frame]}>
      <View style={styles.header}>
        {stepIndex > 0 ? (
          <BackButton />
        ) : (
          <Text variant="heading" maxScale={1.3}>
            Camber
          </Text>
        )}
        <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
      </View>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <PermissionCard step={step} hasNotice={hasNotice} />
        {hasNotice && (
          <View onLayout={() => scrollView.current?.scrollToEnd({ animated: false })}>
            <OutcomeNotice step={step} />
          </View>
        )}
      </ScrollView>
      <View style={styles.actions}>
        <StepActions
          step={step}
          isLastStep={isLastStep}
          onContinue={isLastStep ? completeOnboarding : openNextStep}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
