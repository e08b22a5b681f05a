import { z } from 'zod';

import {
  DEFAULT_PAGE_SIZE,
  MAX_ATTRIBUTE_KEY_COUNT,
  MAX_CODE_COUNT,
  MAX_WAYPOINTS_PER_RESPONSE,
} from '../../config/remoteApi';
import { filterSchema, WAYPOINT_SORTS } from '../../types/filter';
import { ApiError } from './apiError';

const commaSeparated = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== ''),
);
const numbers = commaSeparated.transform((items) => items.map(Number));
const flag = z.stringbool({ truthy: ['true'], falsy: ['false'] });
const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

/** Converts the text of each filter field to its type. filterSchema then checks the values. */
const filterFields = z.object({
  search: z.string(),
  types: commaSeparated,
  typeImages: commaSeparated,
  pins: commaSeparated,
  sizes: commaSeparated,
  statuses: commaSeparated,
  sourceIds: commaSeparated,
  difficulty: numbers,
  terrain: numbers,
  found: flag,
  solved: flag,
  hasRecentDidNotFinds: flag,
  listIds: commaSeparated,
  attributeKeys: commaSeparated.pipe(z.array(z.string()).max(MAX_ATTRIBUTE_KEY_COUNT)),
  excludedAttributeKeys: commaSeparated.pipe(z.array(z.string()).max(MAX_ATTRIBUTE_KEY_COUNT)),
});

const queryRetrievalSchema = z
  .strictObject({
    ...filterFields.partial().shape,
    bbox: numbers
      .pipe(z.tuple([longitude, latitude, longitude, latitude]))
      .transform(([west, south, east, north]) => ({ west, south, east, north }))
      .refine(({ south, north }) => south <= north, 'south must not exceed north')
      .optional(),
    origin: numbers
      .pipe(z.tuple([latitude, longitude]))
      .transform(([lat, lon]) => ({ lat, lon }))
      .optional(),
    sort: z.enum(WAYPOINT_SORTS).default('name'),
    reverse: flag.default(false),
    limit: z.coerce.number().int().min(1).max(MAX_WAYPOINTS_PER_RESPONSE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().optional(),
  })
  .refine(({ sort, origin }) => sort !== 'distance' || origin !== undefined, {
    path: ['origin'],
    message: 'required when sort is distance',
  });

const loadWaypointsByCodeSchema = z.strictObject({
  codes: commaSeparated.pipe(z.array(z.string()).min(1).max(MAX_CODE_COUNT)),
});

function parseValues<Schema extends z.ZodType>(schema: Schema, values: unknown): z.output<Schema> {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalidParameter', `${String(issue?.path[0] ?? 'query')}: ${issue?.message}`);
}

/** Joins a repeated parameter with commas, so that `pins=red&pins=green` equals `pins=red,green`. */
function getValues(query: URLSearchParams): Record<string, string> {
  return Object.fromEntries([...new Set(query.keys())].map((name) => [name, query.getAll(name).join(',')]));
}

export type QueryRetrievalParameters = z.output<typeof queryRetrievalSchema> & {
  filter: z.output<typeof filterSchema>;
};

export function parseQueryRetrievalParameters(query: URLSearchParams): QueryRetrievalParameters {
  const values = parseValues(queryRetrievalSchema, getValues(query));
  return { ...values, filter: parseValues(filterSchema, values) };
}

export function parseCodes(query: URLSearchParams): string[] {
  return parseValues(loadWaypointsByCodeSchema, getValues(query)).codes;
}
