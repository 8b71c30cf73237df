import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import type { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useFocusView } from '../../../components/keyboard/useFocusView';
import { useTranslator } from '../../../components/useTranslator';
import { useIsWideWindow } from '../../navigation/hooks/useIsWideWindow';
import { useOpenPlayer } from '../../navigation/hooks/useOpenPlayer';
import { openQueue } from '../../navigation/routes';

/** Opens the Queue, and takes focus back when the Queue closes. */
export function QueueButton(): ReactNode {
  const { translate } = useTranslator();
  const openPlayer = useOpenPlayer();
  const focusView = useFocusView();
  const buttonRef = useRef<View>(null);
  const isQueueOpen = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isQueueOpen.current) focusView(buttonRef);
      isQueueOpen.current = false;
    }, [focusView]),
  );

  function openQueueSheet(): void {
    isQueueOpen.current = true;
    openQueue();
  }

  return (
    <Button
      ref={buttonRef}
      isCompact
      icon="list"
      label={translate('player.queue')}
      onPress={useIsWideWindow() ? openPlayer : openQueueSheet}
    />
  );
}
