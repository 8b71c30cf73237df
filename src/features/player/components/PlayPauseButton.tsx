import type { ReactNode } from 'react';

import { IconButton, type IconButtonProps } from '../../../components/IconButton';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { usePlayback } from '../hooks/usePlayback';

export function PlayPauseButton(props: Omit<IconButtonProps, 'icon' | 'label'>): ReactNode {
  const { playback } = useServices();
  const { translate } = useTranslator();
  const isPlayIntended = usePlayback('isPlayIntended');
  return (
    <IconButton
      icon={isPlayIntended ? 'pause' : 'play'}
      label={translate(isPlayIntended ? 'common.pause' : 'common.play')}
      onPress={playback.togglePlayback}
      {...props}
    />
  );
}
