import { accountRoutes } from './api/accounts';
import { billingRoutes } from './api/billing';
import { bookRoutes } from './api/books';
import { brandingRoutes } from './api/branding';
import { clientRoutes } from './api/clients';
import { cullingRoutes } from './api/culling';
import { editRoutes } from './api/edits';
import { eventRoutes } from './api/events';
import { feedbackRoutes } from './api/feedback';
import { guestRoutes } from './api/guests';
import { jobRoutes } from './api/jobs';
import { keyRoutes } from './api/keys';
import { photoRoutes } from './api/photos';
import { subjectRoutes } from './api/subjects';
import { systemRoutes } from './api/system';
import { tetherRoutes } from './api/tether';
import { uploadRoutes } from './api/uploads';

/** Every HTTP route. The server, the client and the OpenAPI document are all built from this table. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...feedbackRoutes,
  ...eventRoutes,
  ...keyRoutes,
  ...uploadRoutes,
  ...photoRoutes,
  ...tetherRoutes,
  ...jobRoutes,
  ...cullingRoutes,
  ...subjectRoutes,
  ...bookRoutes,
  ...editRoutes,
  ...billingRoutes,
  ...brandingRoutes,
  ...guestRoutes,
  ...clientRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
