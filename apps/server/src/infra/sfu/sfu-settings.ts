import { z } from 'zod';
import { listSchema } from '../setting-schemas';

const iceUrlSchema = z.string().regex(/^(stun|turns?):\S+$/, 'must start with stun:, turn: or turns:');

export const sfuSettings = {
  JANUS_URL: listSchema.pipe(z.array(z.url({ protocol: /^wss?$/ })).min(1)).optional(),
  JANUS_SECRET: z.string().optional(),
  TURN_URL: listSchema.pipe(z.array(iceUrlSchema).min(1)).optional(),
  TURN_SECRET: z.string().optional(),
};
