import type { RouteTable } from '../route';

export const brandingRoutes = {} as const satisfies RouteTable;
