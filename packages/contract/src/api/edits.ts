import type { RouteTable } from '../route';

export const editRoutes = {} as const satisfies RouteTable;
