import type { WaypointDetails } from '../../database/schema/listings';
import { type AutosavedText, useAutosavedText } from './useAutosavedText';

export function getNoteKey(waypointId: string): string {
  return `note/${waypointId}`;
}

export function useNote({ waypointId, note }: WaypointDetails): AutosavedText {
  return useAutosavedText(getNoteKey(waypointId), note ?? '', ({ edits }, text) =>
    edits.setNote(waypointId, text),
  );
}
