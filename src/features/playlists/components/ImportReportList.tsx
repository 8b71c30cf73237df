import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { VirtualList } from '../../../components/list/VirtualList';
import { ScrollContent } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import { joinDetails } from '../../../lib/joinDetails';
import type { ImportReport, UnmatchedEntry } from '../../../services/playlists/createM3uCommands';
import type { UnmatchedReason } from '../../../services/playlists/matchPlaylistEntry';
import { createStyles } from '../../../theme/createStyles';

const REASON_KEYS: Record<UnmatchedReason, TranslationKey> = {
  notFound: 'playlists.reasonNotFound',
  ambiguous: 'playlists.reasonAmbiguous',
  stream: 'playlists.reasonStream',
  notUtf8: 'playlists.reasonNotUtf8',
};

/** A file that is not a playlist can have a line of several megabytes. */
const MAX_SHOWN_LENGTH = 300;

function UnmatchedRow({ entry }: { entry: UnmatchedEntry }): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const { entryUri, position, reason } = entry;
  const text =
    entryUri.length > MAX_SHOWN_LENGTH ? `…${entryUri.slice(-MAX_SHOWN_LENGTH)}` : entryUri;
  const details = joinDetails(
    translate('playlists.importEntryNumber', { position }),
    translate(REASON_KEYS[reason]),
  );
  // It has no action, but takes focus so that a keyboard can move through the report.
  return (
    <Touchable
      role="group"
      feedback="none"
      hasInsetRing
      label={`${text}, ${details}`}
      style={styles.row}
    >
      <AppText variant="rowTitle">{text}</AppText>
      <AppText variant="subtitle" color="textSecondary">
        {details}
      </AppText>
    </Touchable>
  );
}

const getEntryKey = (entry: UnmatchedEntry): string => String(entry.position);
const renderEntry = (entry: UnmatchedEntry): ReactElement => <UnmatchedRow entry={entry} />;

interface ImportReportListProps {
  report: ImportReport;
  retryAction: { label: string; onPress: () => void };
}

export function ImportReportList({ report, retryAction }: ImportReportListProps): ReactNode {
  const { playlist, entryCount, unmatchedEntries } = report;
  const styles = useStyles();
  const { translate } = useTranslator();
  const matchedCount = entryCount - unmatchedEntries.length;
  const message = translate('playlists.importMatched', { matchedCount, count: entryCount });
  useAnnouncement(playlist && message);

  const outcome = playlist ? (
    <EmptyState
      icon="checkmark-circle-outline"
      title={translate('playlists.importedTitle', { name: playlist.name })}
      message={message}
      action={{
        label: translate('playlists.importOpen'),
        onPress: () => router.replace(`/playlists/${playlist.id}`),
      }}
    />
  ) : (
    <EmptyState
      isError
      icon="alert-circle-outline"
      title={translate('playlists.importFailedTitle')}
      message={message}
      action={retryAction}
    />
  );
  if (unmatchedEntries.length === 0) return <ScrollContent>{outcome}</ScrollContent>;

  return (
    <VirtualList
      items={unmatchedEntries}
      getItemKey={getEntryKey}
      renderItem={renderEntry}
      header={
        <View style={styles.header}>
          {outcome}
          {unmatchedEntries.some(({ reason }) => reason === 'notUtf8') && (
            <Banner
              isError
              icon="alert-circle"
              title={translate('playlists.importEncodingTitle')}
              message={translate('playlists.importEncodingHint')}
            />
          )}
          <AppText variant="sectionLabel" color="textSecondary" role="heading" style={styles.label}>
            {translate('playlists.importUnmatched')}
          </AppText>
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ radius, spacing, touchTarget }) => ({
  header: { paddingHorizontal: spacing.gutter },
  label: { marginTop: spacing.lg, marginBottom: spacing.xs },
  row: {
    minHeight: touchTarget,
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
}));
