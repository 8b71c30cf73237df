import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { ArtworkTint } from '../theme/artworkColors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { BackButton, HEADER_HEIGHT } from './ScreenHeader';

interface CollectionBarProps {
  title: string;
  tint: ArtworkTint;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the header's own title and play button are out of view. */
  collapseOffset: number;
  playAction?: { label: string; onPress: () => void };
  actions?: ReactNode;
}

const TITLE_FADE_DISTANCE = 48;

/** The bar above a directory or playlist. It takes over the title and play button on scrolling. */
export function CollectionBar(props: CollectionBarProps): ReactNode {
  const { title, tint, scrollOffset, collapseOffset, playAction, actions } = props;
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  const { top } = useSafeAreaInsets();
  const [isCollapsed, setCollapsed] = useState(false);

  useAnimatedReaction(
    () => scrollOffset.get() >= collapseOffset,
    (isPastOffset, wasPastOffset) => {
      if (isPastOffset !== (wasPastOffset ?? false)) scheduleOnRN(setCollapsed, isPastOffset);
    },
  );
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [collapseOffset, collapseOffset + TITLE_FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={{ paddingTop: top, backgroundColor: tint.surface }}>
      <View style={styles.bar}>
        <BackButton />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          {isCollapsed && !isLargeText && (
            <AppText variant="header" numberOfLines={1}>
              {title}
            </AppText>
          )}
        </Animated.View>
        {actions}
        {isCollapsed && playAction && (
          <IconButton
            icon="play"
            variant="primary"
            size={iconSize.trailing}
            style={styles.playButton}
            {...playAction}
          />
        )}
      </View>
    </View>
  );
}

/** The list header under a `CollectionBar`; it continues the bar's tint into the background. */
export function CollectionHeader(props: ViewProps & { tint: ArtworkTint }): ReactNode {
  const { tint, style, ...viewProps } = props;
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[tint.surface, colors.background]}
      style={[useStyles().header, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  playButton: { marginRight: spacing.xs },
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
