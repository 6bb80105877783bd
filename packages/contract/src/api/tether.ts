import type { RouteTable } from '../route';

export const tetherRoutes = {} as const satisfies RouteTable;
