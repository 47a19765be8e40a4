/** The asset of each chime, as `CHIME_SOUNDS[chimePackId][cue]`. */
export const CHIME_SOUNDS = {
  droplet: {
    step: require('./droplet_step.wav'),
    warning: require('./droplet_warning.wav'),
    finish: require('./droplet_finish.wav'),
  },
  marimba: {
    step: require('./marimba_step.wav'),
    warning: require('./marimba_warning.wav'),
    finish: require('./marimba_finish.wav'),
  },
  glass: {
    step: require('./glass_step.wav'),
    warning: require('./glass_warning.wav'),
    finish: require('./glass_finish.wav'),
  },
};
