import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { spacing } from '../../style/theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { SHEET_APPEARANCE } from './sheetAppearance';
import { Text } from './Text';

const ANIMATION = { duration: 220 };
const FULL_HEIGHT_SNAP_POINTS = ['92%'];

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  headerAction?: ReactNode;
  /** Stays below the scrolling content, and makes the sheet nearly full height. */
  footer?: ReactNode;
  /** Adds the screen's edge padding and a gap between children. Rows have their own. */
  isPadded?: boolean;
  /** Leaves drags on the content to its controls. The handle still moves the sheet. */
  hasDraggableContent?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet that fits its content. It mounts children only while it is open. */
export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  footer,
  isPadded,
  hasDraggableContent,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useScrollToFocusedInput();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isMounted) return;
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.expand();
      return;
    }
    sheetRef.current?.close();
    const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {headerAction}
      <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
    </View>
  );
  return (
    <Portal>
      <View
        aria-modal
        // React Native's View does not pass aria-modal to iOS.
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        role="dialog"
        aria-label={title}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <BottomSheet
          ref={sheetRef}
          {...SHEET_APPEARANCE}
          animationConfigs={ANIMATION}
          backdropComponent={SheetBackdrop}
          enablePanDownToClose
          enableContentPanningGesture={!hasDraggableContent}
          enableDynamicSizing={!footer}
          snapPoints={footer ? FULL_HEIGHT_SNAP_POINTS : undefined}
          maxDynamicContentSize={height - insets.top - spacing.xl}
          topInset={insets.top}
          onClose={() => isOpen && onClose()}
        >
          {footer ? header : null}
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            {footer ? null : header}
            <View
              style={[
                isPadded && styles.padded,
                { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
          {footer ? <Footer>{footer}</Footer> : null}
        </BottomSheet>
      </View>
    </Portal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  // Screen readers use the header's Close button.
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
});
