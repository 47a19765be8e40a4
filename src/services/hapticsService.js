import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLES_BY_CUE = {
  warning: ImpactFeedbackStyle.Soft,
  step: ImpactFeedbackStyle.Light,
  finish: ImpactFeedbackStyle.Heavy,
};

export const hapticsService = { playHaptic: (cue) => impactAsync(STYLES_BY_CUE[cue]) };
