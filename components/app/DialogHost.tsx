import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { useDialogStore } from '../../contexts/dialogStore';
import { RequestDialog } from './RequestDialog';

export function DialogHost(): ReactElement | null {
  const request = useDialogStore((state) => state.request);
  if (!request) return null;
  return (
    <Portal key={request.title}>
      <RequestDialog request={request} />
    </Portal>
  );
}
