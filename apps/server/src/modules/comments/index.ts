import type { ServerModule } from '../../server-module';
import { commentHandlers } from './comments.routes';

export const commentsModule: ServerModule = { routes: commentHandlers };
