import { memo, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '../../../components/Chip';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { getGenreName } from '../getGenreName';

interface GenreChipsProps {
  tags: readonly string[];
  selectedTag: string | null;
  /** Receives null when the selected chip is pressed again. */
  onSelect: (tag: string | null) => void;
}

export const GenreChips = memo(function GenreChips(props: GenreChipsProps): ReactNode {
  const { tags, selectedTag, onSelect } = props;
  const styles = useStyles();
  const { translate } = useTranslator();
  // The chip of the tile that opened the results comes first, and no chip moves afterwards.
  const [firstTag] = useState(selectedTag);
  const orderedTags = new Set([firstTag, ...tags, selectedTag].filter((tag) => tag !== null));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={translate('radio.genres')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {[...orderedTags].map((tag) => (
        <Chip
          key={tag}
          label={getGenreName(tag, translate)}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag === selectedTag ? null : tag)}
        />
      ))}
    </ScrollView>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
