import { z } from 'zod';
import { defineRoute } from './route';

const serverConfigSchema = z.object({
  publicUrl: z.string(),
  termsUrl: z.string(),
  /** Whether each optional service is configured. The app hides the features of the others. */
  features: z.object({ push: z.boolean(), rooms: z.boolean(), payments: z.boolean() }),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const serverConfigRoutes = {
  getServerConfig: defineRoute({
    method: 'GET',
    path: '/v1/config',
    access: 'anonymous',
    response: serverConfigSchema,
  }),
};
