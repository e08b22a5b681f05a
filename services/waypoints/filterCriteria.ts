import { ATTRIBUTE_GROUPS } from '../../config/attributes';
import { SOURCE_NAMES } from '../../config/sourceNames';
import { t } from '../../locales/i18n';
import { filterSchema, type WaypointFilter } from '../../types/filter';
import type { NamedList } from '../../types/list';
import type { SavedFilter } from './filterService';

export interface FilterCriterion {
  field: Exclude<keyof WaypointFilter, 'search'>;
  title: string;
}

const ATTRIBUTE_IDS = ATTRIBUTE_GROUPS.flatMap((group) => group.ids);

function summarizeTitles([first, ...others]: string[]): string | undefined {
  return others.length > 0 ? t('filter.chips.several', { first, count: others.length }) : first;
}

function describeRange(field: 'difficulty' | 'terrain', range: [number, number] | null): string | undefined {
  if (!range) return undefined;
  const [min, max] = range;
  return t(`filter.chips.${field}`, { range: min === max ? min : `${min}–${max}` });
}

function describeFlag(
  field: 'found' | 'solved' | 'hasRecentDidNotFinds',
  value: boolean | null,
): string | undefined {
  return value === null ? undefined : t(`filter.${field}.${value}`);
}

function getAttributeName(key: string): string {
  const id = ATTRIBUTE_IDS.find((attributeId) => attributeId === key);
  return id ? t(`filter.attributeNames.${id}`) : key;
}

/** Returns one criterion for each field that restricts the result, except the search. */
export function getFilterCriteria(filter: WaypointFilter, lists: NamedList[] = []): FilterCriterion[] {
  const titles: Record<FilterCriterion['field'], string | undefined> = {
    listIds: summarizeTitles(
      filter.listIds.map((id) => lists.find((list) => list.id === id)?.name ?? t('filter.chips.list')),
    ),
    found: describeFlag('found', filter.found),
    types: summarizeTitles(filter.types.map((type) => t(`common.types.${type}`))),
    pins: summarizeTitles(filter.pins.map((pin) => t('filter.pinLabel', { pin: t(`common.pins.${pin}`) }))),
    typeImages: summarizeTitles(filter.typeImages.map((typeImage) => t(`common.types.${typeImage}`))),
    difficulty: describeRange('difficulty', filter.difficulty),
    terrain: describeRange('terrain', filter.terrain),
    sizes: summarizeTitles(filter.sizes.map((size) => t(`common.sizes.${size}`))),
    statuses: summarizeTitles(filter.statuses.map((status) => t(`common.statuses.${status}`))),
    hasRecentDidNotFinds: describeFlag('hasRecentDidNotFinds', filter.hasRecentDidNotFinds),
    sourceIds: summarizeTitles(filter.sourceIds.map((sourceId) => SOURCE_NAMES[sourceId])),
    attributeKeys: summarizeTitles(filter.attributeKeys.map(getAttributeName)),
    excludedAttributeKeys: summarizeTitles(
      filter.excludedAttributeKeys.map((key) =>
        t('filter.attributes.excluded', { name: getAttributeName(key) }),
      ),
    ),
    area: filter.area ? t(`filter.chips.${filter.area.mode}`) : undefined,
    solved: describeFlag('solved', filter.solved),
  };
  return Object.entries(titles).flatMap(([field, title]) =>
    title === undefined ? [] : [{ field: field as FilterCriterion['field'], title }],
  );
}

/** The schema puts the fields in one order. */
function serializeCriteria(filter: WaypointFilter): string {
  return JSON.stringify(filterSchema.parse({ ...filter, search: '' }));
}

/** Returns the saved filter whose criteria equal those of filter. */
export function findSavedFilter(
  savedFilters: SavedFilter[],
  filter: WaypointFilter,
): SavedFilter | undefined {
  return savedFilters.find((saved) => serializeCriteria(saved.filter) === serializeCriteria(filter));
}
