import type { Tone } from '../../style/colours';
import { isSystemListId, type SystemListId } from '../../types/list';
import type { IconName } from '../ui/Icon';

interface ListSymbol {
  icon: IconName;
  tone: Tone;
}

const SYSTEM_LIST_SYMBOLS: Record<SystemListId, ListSymbol> = {
  found: { icon: 'sentiment-satisfied-alt', tone: 'warning' },
  highlighted: { icon: 'star', tone: 'warning' },
  ignored: { icon: 'block', tone: 'neutral' },
  inProgress: { icon: 'hourglass-top', tone: 'primary' },
};

export function getListSymbol(listId: string): ListSymbol {
  return isSystemListId(listId) ? SYSTEM_LIST_SYMBOLS[listId] : { icon: 'bookmark', tone: 'accent' };
}
