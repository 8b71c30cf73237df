import { usePathname } from 'expo-router';
import { type ReactNode, useContext, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { useSetting } from '../../../components/useSetting';
import { createStyles } from '../../../theme/createStyles';
import { MiniPlayer } from '../../player/components/MiniPlayer';
import { PlayerPanel } from '../../player/components/PlayerPanel';
import { usePlayback } from '../../player/hooks/usePlayback';
import { useIsSoftKeyboardVisible } from '../hooks/useIsSoftKeyboardVisible';
import { useIsWideWindow } from '../hooks/useIsWideWindow';
import { NavigationRail } from './NavigationRail';
import { SetBottomBarHeightContext } from './SetBottomBarHeightContext';
import { TabBar } from './TabBar';
import type { TabSelectorProps } from './TabButton';

const MIN_WIDTH_WITH_RAIL = 600;

/** Arranges the bars around the screens. `children` keep their position, so a resize keeps state. */
export function AppShell(props: TabSelectorProps & { children: ReactNode }): ReactNode {
  const { children, ...tabProps } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setBottomBarHeight = useContext(SetBottomBarHeightContext);
  const isWide = useIsWideWindow();
  const { width } = useWindowDimensions();
  const isShortLandscape = useIsShortWindow() && width >= MIN_WIDTH_WITH_RAIL;
  const hasRail = isWide || isShortLandscape;
  const isTyping = useIsSoftKeyboardVisible();
  const isControlsBottom = useSetting('controlsBottom');
  const nowPlaying = usePlayback('nowPlaying');
  const pathname = usePathname();

  const isPlayerShown = props.activeTab === '(player)' && ['/', '/queue'].includes(pathname);
  const hasMiniPlayer = nowPlaying !== null && !isWide && !isPlayerShown && !isTyping;
  const isMiniPlayerOnTop = hasMiniPlayer && !isControlsBottom;
  const screenInsets = useMemo(
    () => ({ top: isMiniPlayerOnTop ? 0 : insets.top, right: 0, bottom: 0, left: 0 }),
    [insets.top, isMiniPlayerOnTop],
  );

  return (
    <View style={styles.window}>
      <View style={styles.columns}>
        {hasRail && <NavigationRail {...tabProps} />}
        <View style={styles.content}>
          {isMiniPlayerOnTop && (
            <View style={{ paddingTop: insets.top }}>
              <MiniPlayer nowPlaying={nowPlaying} />
            </View>
          )}
          <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
        </View>
        {isWide && (
          <View style={styles.playerPane}>
            <PlayerPanel isVisible />
          </View>
        )}
      </View>
      <View
        style={{ paddingBottom: isTyping ? 0 : insets.bottom }}
        onLayout={(event) => setBottomBarHeight(event.nativeEvent.layout.height)}
      >
        {hasMiniPlayer && isControlsBottom && <MiniPlayer nowPlaying={nowPlaying} />}
        {!hasRail && !isTyping && <TabBar {...tabProps} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, contrastBorder }) => ({
  window: { flex: 1, backgroundColor: colors.background },
  columns: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
  playerPane: {
    width: '38%',
    minWidth: 360,
    maxWidth: 460,
    borderLeftWidth: contrastBorder.borderWidth,
    borderColor: colors.divider,
  },
}));
