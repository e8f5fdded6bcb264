import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { AssistantAvailability } from '@/lib/model/assistant';
import { useServices } from '@/src/store/services-context';

export interface AvailabilityCheck {
  availability: AssistantAvailability | 'checking' | 'check_failed';
  checkAvailability: () => void;
}

/** Checks again whenever the tab or the app comes to the front, as after a visit to Settings. */
export function useAvailability(): AvailabilityCheck {
  const { assistant } = useServices();
  const [availability, setAvailability] = useState<AvailabilityCheck['availability']>('checking');
  const checkAvailability = useCallback(() => {
    assistant.getAvailability().then(setAvailability, () => setAvailability('check_failed'));
  }, [assistant]);

  useFocusEffect(
    useCallback(() => {
      checkAvailability();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') checkAvailability();
      });
      return () => subscription.remove();
    }, [checkAvailability]),
  );
  return { availability, checkAvailability };
}
