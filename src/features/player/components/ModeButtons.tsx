import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../components/ServicesContext';
import { ToggleIconButton } from '../../../components/ToggleIconButton';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { RepeatMode } from '../../../services/playback/PlaybackService';
import { useTheme } from '../../../theme/useTheme';
import { usePlayback } from '../hooks/usePlayback';

const REPEAT_MODE_KEYS: Record<RepeatMode, TranslationKey> = {
  off: 'player.repeatOff',
  all: 'player.repeatAll',
  one: 'player.repeatOne',
};

export function ShuffleButton(): ReactNode {
  const { playback } = useServices();
  return (
    <ToggleIconButton
      icon="shuffle"
      label={useTranslator().translate('common.shuffle')}
      isOn={usePlayback('isShuffled')}
      onPress={playback.toggleShuffle}
    />
  );
}

export function RepeatButton(): ReactNode {
  const { playback } = useServices();
  const repeatMode = usePlayback('repeatMode');
  return (
    <ToggleIconButton
      role="button"
      icon={repeatMode === 'one' ? 'repeat-one' : 'repeat'}
      label={useTranslator().translate(REPEAT_MODE_KEYS[repeatMode])}
      isOn={repeatMode !== 'off'}
      onPress={playback.cycleRepeatMode}
    />
  );
}

export function ReturnToMusicButton(): ReactNode {
  const { playback } = useServices();
  const { translate } = useTranslator();
  const { touchTarget } = useTheme();
  if (!usePlayback('canReturnToMusic')) return <View style={{ width: touchTarget }} />;
  return (
    <IconButton
      icon="musical-notes-outline"
      color="textSecondary"
      label={translate('player.returnToMusic')}
      onPress={playback.returnToMusic}
    />
  );
}
