import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TintGradient } from '../../../components/TintGradient';
import { useNowPlayingTint } from '../hooks/useNowPlayingTint';
import { usePlayback } from '../hooks/usePlayback';
import { EmptyPlayer } from './EmptyPlayer';
import { NowPlayingLayout } from './NowPlayingLayout';
import { PlayerHeader } from './PlayerHeader';

/** The Player, as a screen or as the pane of a wide window. The analyzer stops unless `isVisible`. */
export function PlayerPanel({ isVisible }: { isVisible: boolean }): ReactNode {
  const isRestored = usePlayback('isRestored');
  const nowPlaying = usePlayback('nowPlaying');
  const tint = useNowPlayingTint(nowPlaying);
  return (
    <View style={{ flex: 1, paddingTop: useSafeAreaInsets().top }}>
      <TintGradient color={tint.gradient} />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <PlayerHeader />
        {nowPlaying && (
          <NowPlayingLayout
            nowPlaying={nowPlaying}
            barColor={tint.highlight}
            isVisible={isVisible}
          />
        )}
        {!nowPlaying && isRestored && <EmptyPlayer />}
      </ScrollView>
    </View>
  );
}
