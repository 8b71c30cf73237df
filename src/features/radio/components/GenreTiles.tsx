import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GradientTile } from '../../../components/GradientTile';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { useTranslator } from '../../../components/useTranslator';
import { clampNumber } from '../../../lib/clampNumber';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { getGenreName } from '../getGenreName';

interface GenreTilesProps {
  tags: readonly string[];
  onSelect: (tag: string) => void;
}

const MIN_TILE_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;
const TILE_HEIGHT = 100;
const TILE_ICON_SIZE = 64;

const GENRE_ICONS: [pattern: RegExp, icon: IconName][] = [
  [/^news$/, 'newspaper'],
  [/^(talk|comedy|rap|hip hop)$/, 'mic'],
  [/^(\d0s|oldies|disco|funk)$/, 'disc'],
  [/rock|metal|punk/, 'flash'],
  [/^(dance|house|techno|trance|dubstep|drum and bass)$/, 'pulse'],
  [/^(electronic|indie|alternative)$/, 'headset'],
  [/^(ambient|chillout|new age|blues)$/, 'moon'],
  [/jazz|lounge|swing/, 'wine'],
  [/^(reggae|latin|salsa|world)$/, 'sunny'],
  [/^(country|folk)$/, 'bonfire'],
  [/^(soul|r&b)$/, 'heart'],
  [/^(pop|top 40)$/, 'sparkles'],
  [/^sport$/, 'football'],
];

function getGenreIcon(tag: string): IconName {
  return GENRE_ICONS.find(([pattern]) => pattern.test(tag))?.[1] ?? 'musical-notes';
}

export const GenreTiles = memo(function GenreTiles({ tags, onSelect }: GenreTilesProps): ReactNode {
  const styles = useStyles();
  const { isLargeText, textScale } = useTheme();
  const { translate } = useTranslator();
  const [size, onLayout] = useLayoutSize();
  const fittingCount = size ? Math.floor(size.width / (MIN_TILE_WIDTH * textScale)) : 2;
  const columnCount = clampNumber(fittingCount, 1, MAX_COLUMN_COUNT);
  return (
    <View style={styles.grid} onLayout={onLayout}>
      {tags.map((tag) => (
        <View key={tag} style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
          <Touchable
            feedback="scale"
            label={getGenreName(tag, translate)}
            style={styles.target}
            onPress={() => onSelect(tag)}
          >
            <GradientTile seedText={tag} style={styles.tile}>
              {!isLargeText && (
                <View style={styles.icon}>
                  <Icon name={getGenreIcon(tag)} size={TILE_ICON_SIZE} color="onTile" />
                </View>
              )}
              <AppText variant="header" color="onTile">
                {getGenreName(tag, translate)}
              </AppText>
            </GradientTile>
          </Touchable>
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ radius, spacing }) => {
  const cellPadding = spacing.md / 2;
  return {
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.gutter - cellPadding,
      paddingBottom: spacing.md,
    },
    cell: { padding: cellPadding },
    target: { flexGrow: 1, borderRadius: radius.tile },
    tile: {
      width: '100%',
      height: 'auto',
      minHeight: TILE_HEIGHT,
      flexGrow: 1,
      alignItems: 'flex-start',
      justifyContent: 'flex-start',
      padding: spacing.md,
      borderRadius: radius.tile,
    },
    icon: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.xs,
      opacity: 0.24,
      transform: [{ rotate: '14deg' }],
    },
  };
});
