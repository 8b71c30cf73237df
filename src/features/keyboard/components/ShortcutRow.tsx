import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import type { KeyLegend, Shortcut } from '../shortcutSections';

/** Focusable although it has no action, so that Tab scrolls the page. */
export function ShortcutRow({ descriptionKey, keys, alternativeKeys }: Shortcut): ReactNode {
  const styles = useStyles();
  const { iconSize, textScale } = useTheme();
  const { translate } = useTranslator();
  const separator = translate('keyboard.alternativeKeys');

  function getKeyName(key: KeyLegend): string {
    return 'text' in key ? key.text : translate(key.labelKey);
  }

  function renderKey(key: KeyLegend): ReactNode {
    return (
      <View key={getKeyName(key)} style={styles.key}>
        {'icon' in key && key.icon ? (
          <Icon name={key.icon} size={iconSize.small * textScale} />
        ) : (
          <AppText variant="button">{getKeyName(key)}</AppText>
        )}
      </View>
    );
  }

  const spokenKeys = (alternativeKeys ? [keys, alternativeKeys] : [keys])
    .map((combination) => combination.map(getKeyName).join(' + '))
    .join(` ${separator} `);
  return (
    <Touchable
      role="group"
      label={`${translate(descriptionKey)}, ${spokenKeys}`}
      feedback="none"
      hasInsetRing
      style={styles.row}
    >
      <AppText variant="rowTitle">{translate(descriptionKey)}</AppText>
      <View style={styles.keys}>
        {keys.map(renderKey)}
        {alternativeKeys && (
          <AppText variant="subtitle" color="textSecondary">
            {separator}
          </AppText>
        )}
        {alternativeKeys?.map(renderKey)}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ cardBorder, colors, radius, spacing, textScale }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  keys: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  key: {
    minWidth: 30 * textScale,
    minHeight: 30 * textScale,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surfaceVariant,
    ...cardBorder,
    borderBottomWidth: 3,
  },
}));
