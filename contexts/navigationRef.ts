import { createNavigationContainerRef } from '@react-navigation/native';

import type { RouteParameters } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<RouteParameters>();
