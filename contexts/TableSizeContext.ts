import { createContext } from 'react';

import type { TableSize } from '../utils/measureTable';

/** The column sizes of the nearest table in a listing, for its cells. */
export const TableSizeContext = createContext<TableSize | null>(null);
