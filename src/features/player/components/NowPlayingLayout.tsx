import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSetting } from '../../../components/useSetting';
import type { NowPlaying } from '../../../services/playback/PlaybackService';
import { createStyles } from '../../../theme/createStyles';
import { useIsWideWindow } from '../../navigation/hooks/useIsWideWindow';
import { SpectrumBars } from '../../spectrum/components/SpectrumBars';
import { PlayerArtwork } from './PlayerArtwork';
import { PlayerControls } from './PlayerControls';

interface NowPlayingLayoutProps {
  nowPlaying: NowPlaying;
  barColor: string;
  isVisible: boolean;
}

const MIN_TWO_COLUMN_WIDTH = 560;

/** Orders the views themselves, and does not reverse them by style, so that Tab order follows. */
export function NowPlayingLayout(props: NowPlayingLayoutProps): ReactNode {
  const { nowPlaying, barColor, isVisible } = props;
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = !useIsWideWindow() && width > height && width >= MIN_TWO_COLUMN_WIDTH;
  const isControlsLast = useSetting('controlsBottom') || hasTwoColumns;
  const isAnalyzerVisible = useSetting('analyzerVisible');

  const visuals = (
    <View key="visuals" style={hasTwoColumns ? styles.visualsColumn : styles.visuals}>
      <PlayerArtwork nowPlaying={nowPlaying} />
      {isAnalyzerVisible && (
        <View style={styles.analyzer}>
          <SpectrumBars color={barColor} isVisible={isVisible} />
        </View>
      )}
    </View>
  );
  const controls = (
    <View key="controls" style={hasTwoColumns ? styles.controlsColumn : styles.controls}>
      <PlayerControls nowPlaying={nowPlaying} />
    </View>
  );
  return (
    <View style={[styles.layout, hasTwoColumns && styles.columns]}>
      {isControlsLast ? [visuals, controls] : [controls, visuals]}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  layout: { flexGrow: 1, paddingBottom: spacing.xs },
  columns: { flexDirection: 'row' },
  visuals: { flexGrow: 1 },
  visualsColumn: { flex: 2 },
  controls: { paddingVertical: spacing.sm },
  controlsColumn: { flex: 3, justifyContent: 'center' },
  analyzer: { width: '74%', maxWidth: 400, alignSelf: 'center', marginVertical: spacing.xs },
}));
