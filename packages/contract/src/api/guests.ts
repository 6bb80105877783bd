import type { RouteTable } from '../route';

export const guestRoutes = {} as const satisfies RouteTable;
