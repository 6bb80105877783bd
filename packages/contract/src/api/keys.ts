import type { RouteTable } from '../route';

export const keyRoutes = {} as const satisfies RouteTable;
