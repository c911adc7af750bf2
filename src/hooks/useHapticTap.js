import { useCallback } from 'react';

import { useServices } from '../contexts/ServicesContext.js';
import { ignoreFailure } from '../lib/async.js';

export function useHapticTap() {
  const { haptics } = useServices();
  return useCallback(() => ignoreFailure(haptics.playLightImpact), [haptics]);
}
