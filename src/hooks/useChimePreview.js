import { logError } from '../utils/logError';
import { useServices } from './useAppContext';

/** Returns `previewChime(chimePackId, volume)`. */
export function useChimePreview() {
  const { audio } = useServices();

  return function previewChime(chimePackId, volume) {
    audio
      .playChime({ chimePackId, cue: 'step', volume })
      .catch((error) => logError('previewChime', error));
  };
}
