import type { ServerModule } from '../../server-module';
import { registerSoundMediaRoute, soundHandlers } from './sounds.routes';

export const soundsModule: ServerModule = { routes: soundHandlers, registerRawRoutes: registerSoundMediaRoute };
