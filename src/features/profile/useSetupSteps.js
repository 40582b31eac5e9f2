import { useCallback, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useSetupDraftStore } from './store';

const STEPS = [
  { name: 'basics', fieldNames: ['nickname', 'gender', 'birthDate', 'prefecture'] },
  { name: 'golf', fieldNames: ['skillLevel', 'averageScore', 'yearsPlaying'] },
  { name: 'purposes', fieldNames: ['purposes', 'bio'] },
  { name: 'photos', fieldNames: ['photoKeys'] },
];

/** Moves through the steps of Profile Setup, which share `form` and the scroll view `scrollRef`. */
export function useSetupSteps(form, scrollRef) {
  const stepIndex = useSetupDraftStore((draft) => draft.stepIndex);
  const { submitCount } = form.formState;

  const openStep = useCallback(
    (index) => {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      useSetupDraftStore.setState({ stepIndex: index });
    },
    [scrollRef],
  );

  useEffect(() => {
    if (stepIndex === 0) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      openStep(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [openStep, stepIndex]);

  async function openNextStep() {
    if (await form.trigger(STEPS[stepIndex].fieldNames, { shouldFocus: true })) {
      openStep(stepIndex + 1);
    }
  }

  const openFirstInvalidStep = useEffectEvent(() => {
    const invalidIndex = STEPS.findIndex(({ fieldNames }) =>
      fieldNames.some((name) => form.getFieldState(name).invalid),
    );
    if (invalidIndex !== -1) {
      openStep(invalidIndex);
    }
  });

  // A submission can fail on a field of an earlier step.
  useEffect(() => openFirstInvalidStep(), [submitCount]);

  return {
    stepName: STEPS[stepIndex].name,
    stepIndex,
    stepCount: STEPS.length,
    openNextStep,
    openPreviousStep: () => openStep(stepIndex - 1),
  };
}
