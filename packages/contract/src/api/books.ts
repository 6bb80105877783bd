import type { RouteTable } from '../route';

export const bookRoutes = {} as const satisfies RouteTable;
