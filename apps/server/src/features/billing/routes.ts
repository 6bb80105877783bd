import type { Feature } from '../../feature';
import { userView } from '../accounts/view';
import { planTask } from './admin';
import { offerOf, purchase } from './service';

export const billing: Feature = {
  admin: [planTask],

  routes(route, context) {
    route('GET /billing/offer', async () => offerOf(context.config));
    route('POST /billing/purchase', async ({ user }) => userView(context, await purchase(context, user)));
  },
};
