import { createContext } from 'react';

import type { PlatformAdapters } from '../platform/PlatformAdapters';
import type { Services } from '../services/startServices';

export const AppContext = createContext<{ services: Services; platform: PlatformAdapters } | null>(null);
