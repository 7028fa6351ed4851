import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { RouteHandler } from './infra/http/route-handler';
import type { JobHandler } from './infra/jobs/job-handler';
import type { EventHandler } from './infra/realtime/event-handler';
import type { RealtimeSocket } from './infra/realtime/realtime-server';

/** An operator command: `npm run admin -- NAME ARGUMENTS`. */
export interface AdminCommand {
  name: string;
  argumentNames: string[];
  /** Returns the text to print. */
  run: (context: Context, commandArguments: string[]) => Promise<string>;
}

/** What a module adds to the server. `modules/index.ts` lists the modules. */
export interface ServerModule {
  routes?: RouteHandler[];
  events?: EventHandler[];
  jobs?: JobHandler[];
  commands?: AdminCommand[];
  /** Registers routes that are not JSON: pages, files and the tus protocol. */
  registerRawRoutes?: (app: FastifyInstance, context: Context) => void;
  handleDisconnect?: (context: Context, socket: RealtimeSocket) => Promise<void>;
}
