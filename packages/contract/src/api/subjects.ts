import type { RouteTable } from '../route';

export const subjectRoutes = {} as const satisfies RouteTable;
