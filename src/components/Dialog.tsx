import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay, Scrim } from './Overlay';
import { useTranslator } from './useTranslator';

export interface DialogProps {
  title: string;
  message?: string;
  /** `onPress` does not close the dialog, so that a form can stay open on an error. */
  action?: { label: string; isDestructive?: boolean; onPress: () => void };
  onClose: () => void;
  /**
   * Form fields. With them, a tap outside does not close the dialog and lose typed text.
   * They must be uncontrolled, since the portal delivers a new `value` one commit late.
   */
  children?: ReactNode;
}

/** A centred dialog that is open while it is mounted. */
export function Dialog(props: DialogProps): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <DialogContent {...props} />
    </Overlay>
  );
}

/** Rendered inside the portal, where the insets are the window's and not a tab screen's. */
function DialogContent({ title, message, action, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Scrim onPress={children ? undefined : onClose} />
      <View style={[styles.layer, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message && <AppText color="textSecondary">{message}</AppText>}
            {children}
            <ButtonRow justify="flex-end" style={styles.buttons}>
              <Button
                label={translate(action ? 'common.cancel' : 'common.close')}
                onPress={onClose}
              />
              {action && (
                <Button
                  variant={action.isDestructive ? 'destructive' : 'primary'}
                  label={action.label}
                  onPress={action.onPress}
                />
              )}
            </ButtonRow>
          </ScrollView>
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ cardBorder, colors, isLargeText, radius, spacing }) => ({
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: isLargeText ? spacing.sm : spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...cardBorder,
  },
  content: { gap: spacing.md, padding: isLargeText ? spacing.lg : spacing.xl },
  buttons: { marginTop: spacing.sm },
}));
