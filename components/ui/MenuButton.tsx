import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MenuItems } from '../../hooks/menuItems';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

interface MenuButtonProps {
  /** The sheet's title. */
  title: string;
  items: MenuItems;
  label?: string;
  colour?: string;
  style?: StyleProp<ViewStyle>;
}

/** The three-dot button and the local menu that it opens. */
export function MenuButton({ title, items, label, colour, style }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-vert"
        label={label ?? t('common.actions.moreOptions')}
        colour={colour}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} items={items} />
    </>
  );
}
