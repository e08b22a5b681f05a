import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeGlobalMenu, useGlobalMenuStore } from '../../contexts/globalMenuStore';
import { Sheet } from '../ui/Sheet';
import { GlobalMenuRows } from './GlobalMenuRows';

export function GlobalMenu(): ReactElement {
  const { t } = useTranslation();
  const isOpen = useGlobalMenuStore((state) => state.isOpen);
  return (
    <Sheet isOpen={isOpen} onClose={closeGlobalMenu} title={t('common.appName')}>
      <GlobalMenuRows />
    </Sheet>
  );
}
