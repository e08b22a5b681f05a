import type { WaypointDetails } from '../../database/schema/listings';
import { type AutosavedText, useAutosavedText } from './useAutosavedText';

export function useNote({ waypointId, note }: WaypointDetails): AutosavedText {
  return useAutosavedText(note ?? '', ({ edits }, text) => edits.setNote(waypointId, text));
}
