import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useOpenDirectory } from '../../navigation/hooks/useOpenDirectory';
import { useDirectoryName } from '../hooks/useDirectoryName';

function Breadcrumb(props: { directory: DirectorySummary; isFirst: boolean }): ReactNode {
  const { directory, isFirst } = props;
  const styles = useStyles();
  const { iconSize } = useTheme();
  const openDirectory = useOpenDirectory();
  const name = useDirectoryName(directory);
  return (
    <Touchable
      role="link"
      label={name}
      hasInsetRing
      style={styles.breadcrumb}
      onPress={() => openDirectory(directory.id)}
    >
      {!isFirst && <Icon name="chevron-forward" size={iconSize.small - 2} color="textSecondary" />}
      <AppText variant="subtitle" color="textSecondary">
        {name}
      </AppText>
    </Touchable>
  );
}

export function Breadcrumbs({ directories }: { directories: DirectorySummary[] }): ReactNode {
  const styles = useStyles();
  if (directories.length === 0) return null;
  return (
    <View style={styles.row}>
      {directories.map((directory, index) => (
        <Breadcrumb key={directory.id} directory={directory} isFirst={index === 0} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing, touchTarget }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.xs,
    marginBottom: -spacing.md,
  },
  breadcrumb: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    borderRadius: radius.input,
  },
}));
