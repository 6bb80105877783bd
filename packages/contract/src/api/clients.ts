import type { RouteTable } from '../route';

export const clientRoutes = {} as const satisfies RouteTable;
