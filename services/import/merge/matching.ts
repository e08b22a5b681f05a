import type { ImportedWaypoint } from '../../../types/importedWaypoint';
import { toCoordinates } from '../../../utils/coordinates';
import { isSamePosition } from './positions';
import type { Draft } from './storedRecords';

const CODE_PATTERN = /^[0-9A-Z-]+$/;

/** Drafts by code. */
export type DraftIndex = Map<string, Draft[]>;

export function addToIndex(index: DraftIndex, draft: Draft): void {
  const drafts = index.get(draft.row.code);
  if (drafts) drafts.push(draft);
  else index.set(draft.row.code, [draft]);
}

export function createIndex(drafts: Draft[]): DraftIndex {
  const index: DraftIndex = new Map();
  for (const draft of drafts) addToIndex(index, draft);
  return index;
}

/** In a pocket query, a child's code is two arbitrary characters followed by its parent's code without "GC". */
export function getParentCodeBySuffix(childCode: string): string {
  return `GC${childCode.slice(2)}`;
}

/** The codes that the parent of child can have, most likely first. */
export function getParentCodes({ code, parentCode }: ImportedWaypoint): string[] {
  if (parentCode === null) return [];
  // GSAK can replace the parent's code with a label.
  if (!CODE_PATTERN.test(parentCode)) return [parentCode, getParentCodeBySuffix(code)];
  // GCTour can omit "GC" from the parent's code.
  return parentCode.startsWith('GC') ? [parentCode, parentCode.slice(2)] : [parentCode];
}

/** The values of parentCode by which a child can refer to parent. */
export function getParentReferences({ kind, code, alias }: ImportedWaypoint): string[] {
  if (kind !== 'cache') return [code];
  return alias ? [code, `GC${code}`, alias] : [code, `GC${code}`];
}

function hasPosition({ row }: Draft, imported: ImportedWaypoint): boolean {
  return isSamePosition(toCoordinates(row.lat, row.lon), imported.coordinates);
}

/** A cache's source follows from its code, so the code alone identifies it. */
export function findTopLevelMatch(index: DraftIndex, imported: ImportedWaypoint): Draft | undefined {
  return index
    .get(imported.code)
    ?.find(
      (draft) =>
        draft.row.kind === imported.kind && (imported.kind === 'cache' || hasPosition(draft, imported)),
    );
}

export function findParent(index: DraftIndex, child: ImportedWaypoint): Draft | undefined {
  const candidates = getParentCodes(child).flatMap((code) => index.get(code) ?? []);
  // Plain waypoints can share a code. The last one is the nearest before the child in its file.
  return (
    candidates.find(({ row }) => row.kind === 'cache') ??
    candidates.filter(({ row }) => row.code === child.parentCode).at(-1)
  );
}

/** A child's code is unique only under its parent. The user's own child needs more than its code to match. */
export function findChildMatch(
  index: DraftIndex,
  imported: ImportedWaypoint,
  parent: Draft | undefined,
): Draft | undefined {
  const candidates = (index.get(imported.code) ?? []).filter(({ row }) =>
    parent && row.parentId ? row.parentId === parent.row.id : row.parentCode === imported.parentCode,
  );
  return (
    candidates.find(({ row }) => !row.isUserCreated) ??
    candidates.find((draft) => draft.row.name === imported.name && hasPosition(draft, imported))
  );
}
