import type { Tone } from '../../style/colours';
import type { SourceId } from '../../types/source';

export function getSourceTone(sourceId: SourceId): Tone {
  if (sourceId === 'gcLive') return 'success';
  return sourceId === 'gcAustralia' ? 'warning' : 'primary';
}
