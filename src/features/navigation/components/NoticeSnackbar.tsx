import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useKeyBindings } from '../../../components/keyboard/useKeyBindings';
import { useServices } from '../../../components/ServicesContext';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../components/useTranslator';
import type { Notice } from '../../../services/notices/createNoticeService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useIsWideWindow } from '../hooks/useIsWideWindow';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_OR_ERROR_TIMEOUT_MS = 8000;

function useNoticeTimeout(notice: Notice, isSuspended: boolean): void {
  const { notices, systemUi } = useServices();
  useEffect(() => {
    if (isSuspended) return undefined;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const isImportant = notice.action !== undefined || notice.isError;
    void systemUi
      .getAccessibilityTimeoutMs(isImportant ? ACTION_OR_ERROR_TIMEOUT_MS : MESSAGE_TIMEOUT_MS)
      .then((timeoutMs) => {
        if (isCurrent) timer = setTimeout(() => notices.dismissNotice(notice), timeoutMs);
      });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [notices, systemUi, notice, isSuspended]);
}

function Snackbar({ notice }: { notice: Notice }): ReactNode {
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  const { notices } = useServices();
  const { translate } = useTranslator();
  const [isActionFocused, setActionFocused] = useState(false);
  const message = translate(notice.messageKey, notice.params);
  const { action } = notice;

  function runAction(): void {
    notices.dismissNotice(notice);
    action?.onPress();
  }

  useNoticeTimeout(notice, isActionFocused);
  useKeyBindings({ 'Ctrl+Z': runAction }, action?.labelKey === 'common.undo');
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [notice, message]);

  return (
    <View testID="snackbar" style={styles.snackbar}>
      <View style={styles.message}>
        {notice.isError && !isLargeText && (
          <Icon name="alert-circle" size={iconSize.trailing} color="background" />
        )}
        <AppText variant={isLargeText ? 'subtitle' : 'rowTitle'} color="background">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          label={translate(action.labelKey)}
          feedback="scale"
          style={styles.action}
          onPress={runAction}
          onFocus={() => setActionFocused(true)}
          onBlur={() => setActionFocused(false)}
        >
          <AppText variant="button" color="inverseAccent">
            {translate(action.labelKey)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function NoticeSnackbar({ bottomOffset }: { bottomOffset: number }): ReactNode {
  const styles = useStyles();
  const notice = useStore(useServices().notices.store, (state) => state.notice);
  const isWide = useIsWideWindow();
  if (!notice) return null;
  return (
    <View style={[styles.layer, isWide && styles.besidePlayerPane, { bottom: bottomOffset }]}>
      <Snackbar notice={notice} />
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText, radius, spacing, touchTarget }) => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  besidePlayerPane: { right: '38%' },
  snackbar: {
    width: '100%',
    maxWidth: 480,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.text,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  action: {
    minHeight: touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
  },
}));
