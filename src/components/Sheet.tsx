import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Overlay, Scrim } from './Overlay';
import { SheetHandle } from './SheetHandle';

export interface SheetProps {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** Adds the page gutter and a gap between the children. Rows bring their own. */
  isPadded?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const MAX_SHEET_WIDTH = 560;
const DRAG_THRESHOLD = 12;

/** A bottom sheet that is open while it is mounted. It fits its content, which scrolls if tall. */
export function Sheet(props: SheetProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetContent {...props} />
    </Overlay>
  );
}

/** Rendered inside the portal, where the insets are the window's and not a tab screen's. */
function SheetContent({ title, header, isPadded, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { durationMs, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durationMs.push });

  return (
    <>
      <Scrim onPress={() => sheetRef.current?.close()} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
        android_keyboardInputMode="adjustResize"
        animationConfigs={animationConfigs}
        topInset={insets.top + spacing.xxl}
        handleComponent={null}
        backgroundComponent={null}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }]}
        onClose={onClose}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          <SheetHandle onClose={onClose} />
          {header ?? (
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
          )}
          <View style={isPadded && styles.paddedContent}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, radius, spacing }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...contrastBorder,
  },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
