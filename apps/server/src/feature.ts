import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { AddRoute } from './http/router';
import type { JobHandler } from './jobs/definition';

/** One `tethered-gallery admin` command. It runs inside the server when the server holds the database. */
export interface AdminTask {
  name: string;
  /** As the help shows them, such as `['<email>', '[until]']`. */
  args: string[];
  summary: string;
  /** The last line that it prints is also drawn as a QR code. */
  endsWithLink?: boolean;
  /** Returns what to print. Throws `SetupError` or `Refusal` for the operator's mistakes. */
  run(context: Context, args: string[]): Promise<string>;
}

export interface Feature {
  /** `app` is for what the contract cannot describe: sockets, static files and hooks. */
  routes?(route: AddRoute, context: Context, app: FastifyInstance): void | Promise<void>;
  jobs?(context: Context): JobHandler[];
  admin?: AdminTask[];
}
