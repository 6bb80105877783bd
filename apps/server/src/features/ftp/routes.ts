import type { Feature } from '../../feature';
import { handle } from '../../jobs/definition';
import { unpark, unparkJob } from './parked';

export const ftp: Feature = {
  jobs: (context) => [handle(unparkJob, (parked) => unpark(context, parked))],

  routes(_route, context, app) {
    if (!context.config.FTP_PORT) return;
    let stop: (() => Promise<void>) | undefined;
    app.addHook('onReady', async () => {
      stop = await (await import('./server')).startFtp(context);
    });
    app.addHook('onClose', async () => stop?.());
  },
};
