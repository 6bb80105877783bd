import type { RouteTable } from '../route';

export const cullingRoutes = {} as const satisfies RouteTable;
