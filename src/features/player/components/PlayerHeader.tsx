import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { HEADER_HEIGHT } from '../../../components/ScreenHeader';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { QueueSource } from '../../../services/playback/PlaybackService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { SearchButton } from '../../search/components/SearchButton';
import { usePlayback } from '../hooks/usePlayback';
import { useSourceName } from '../hooks/useSourceName';
import { PlayerOptionsSheet } from './PlayerOptionsSheet';

const SOURCE_KEYS: Record<QueueSource['kind'], TranslationKey> = {
  directory: 'player.fromDirectory',
  playlist: 'player.fromPlaylist',
  all: 'player.fromAll',
  search: 'player.fromSearch',
  radio: 'player.fromRadio',
  external: 'player.fromExternal',
};

export function PlayerHeader(): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { translate } = useTranslator();
  const source = usePlayback('source');
  const sourceName = useSourceName(source);
  const [isOptionsOpen, setOptionsOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <SearchButton />
      <AccessibleGroup accessible={source !== null} style={styles.texts}>
        {source && !isLargeText && (
          <AppText variant="overline" align="center">
            {translate(SOURCE_KEYS[source.kind])}
          </AppText>
        )}
        {sourceName && (
          <AppText variant="button" align="center" numberOfLines={isLargeText ? undefined : 1}>
            {sourceName}
          </AppText>
        )}
      </AccessibleGroup>
      <IconButton
        icon="ellipsis-vertical"
        label={translate('player.options')}
        onPress={() => setOptionsOpen(true)}
      />
      {isOptionsOpen && <PlayerOptionsSheet onClose={() => setOptionsOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
}));
