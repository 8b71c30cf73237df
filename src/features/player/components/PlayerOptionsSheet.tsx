import { type ReactNode, useState } from 'react';

import { OptionsSheet, type SheetOption } from '../../../components/OptionsSheet';
import { useServices } from '../../../components/ServicesContext';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import { openEffects } from '../../navigation/routes';
import { TrackOptionsSheet } from '../../track-options/components/TrackOptionsSheet';

export function PlayerOptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { playback, settings } = useServices();
  const { translate } = useTranslator();
  const isAnalyzerVisible = useSetting('analyzerVisible');
  // The options stay with the track that they were opened for, also when the next one starts.
  const [nowPlaying] = useState(playback.store.getState().nowPlaying);

  const analyzerOption: SheetOption = {
    label: translate('player.analyzer'),
    icon: 'stats-chart-outline',
    isOn: isAnalyzerVisible,
    onPress: () => settings.updateSettings({ analyzerVisible: !isAnalyzerVisible }),
  };

  if (nowPlaying?.kind === 'track') {
    return (
      <TrackOptionsSheet
        trackId={nowPlaying.track.id}
        extraOptions={[analyzerOption]}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionsSheet
      title={nowPlaying?.title ?? translate('navigation.player')}
      options={[
        analyzerOption,
        { label: translate('effects.title'), icon: 'options-outline', onPress: openEffects },
      ]}
      onClose={onClose}
    />
  );
}
