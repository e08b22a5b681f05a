import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openGlobalMenu } from '../../contexts/globalMenuStore';
import type { MenuItems } from '../../hooks/menuItems';
import { useSnackbarInset } from '../../hooks/useSnackbarInset';
import { MAX_BAR_FONT_SCALE } from '../../style/fontScale';
import { createThemedStyles, spacing } from '../../style/theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { MenuButton } from './MenuButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** Shows a cross in place of the back arrow, as forms do. */
  isForm?: boolean;
  /** Replaces going back. */
  onBack?: () => void;
  /** Icon buttons before the menu button. */
  headerActions?: ReactNode;
  /** The local menu. The way to the global menu is added to it. */
  menuItems?: MenuItems;
  /** Uses the background that cards stand on. */
  isGrouped?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  isForm,
  onBack,
  headerActions,
  menuItems = [],
  isGrouped,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarInset(footer ? footerHeight : 0);
  const globalMenuItem = { title: t('common.menu.open'), icon: 'menu', onPress: openGlobalMenu } as const;
  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
        <IconButton
          icon={isForm ? 'close' : 'arrow-back'}
          label={t(isForm ? 'common.actions.close' : 'common.actions.back')}
          onPress={onBack ?? navigation.goBack}
        />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {headerActions}
        {menuItems.some(Boolean) ? (
          <MenuButton title={title} items={[...menuItems, globalMenuItem]} />
        ) : (
          <IconButton icon="menu" label={globalMenuItem.title} onPress={openGlobalMenu} />
        )}
      </View>
      <View style={[styles.body, isGrouped && styles.grouped]}>{children}</View>
      {footer ? <Footer onHeightChange={setFooterHeight}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.surface },
  header: {
    padding: spacing.xs,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  title: { flex: 1, marginHorizontal: spacing.sm },
  body: { flex: 1 },
  grouped: { backgroundColor: colours.background },
}));
