import { useEffect, useEffectEvent } from 'react';

import { useKeyBindings } from './keyboard/useKeyBindings';
import { useServices } from './ServicesContext';

/** Calls `onDismiss` on the system's Back action and on Esc while `isEnabled`. */
export function useDismissAction(onDismiss: () => void, isEnabled = true): void {
  const { systemUi } = useServices();
  const handleBack = useEffectEvent(onDismiss);
  useKeyBindings({ Escape: onDismiss }, isEnabled);
  useEffect(
    () => (isEnabled ? systemUi.addBackListener(() => handleBack()) : undefined),
    [systemUi, isEnabled],
  );
}
