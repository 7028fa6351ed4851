import { z } from 'zod';
import { defineRoute } from './route';
import { videoSchema } from './videos';

export const MAX_PERIOD_DAYS = 28;

const periodDaysSchema = z.literal([7, MAX_PERIOD_DAYS]);
export type PeriodDays = z.infer<typeof periodDaysSchema>;

const metricsSchema = z.object({ views: z.number(), likes: z.number(), followersGained: z.number() });
export type Metrics = z.infer<typeof metricsSchema>;

const dailyStatSchema = metricsSchema.extend({ userId: z.string(), date: z.string().meta({ format: 'date' }) });
export type DailyStat = z.infer<typeof dailyStatSchema>;

const analyticsSchema = z.object({
  /** One item for each UTC day of the period, which ends today. */
  dailyStats: z.array(dailyStatSchema),
  totals: metricsSchema,
  /** The totals of the preceding period of the same length. */
  previousTotals: metricsSchema,
  /** By `views` in the period. `averageCompletion` is the mean fraction that those views covered, from 0 to 1. */
  topVideos: z.array(z.object({ video: videoSchema, views: z.number(), averageCompletion: z.number() })),
});
export type Analytics = z.infer<typeof analyticsSchema>;

export const analyticsRoutes = {
  getAnalytics: defineRoute({
    method: 'GET',
    path: '/v1/me/analytics',
    query: z.object({ periodDays: z.coerce.number<number>().pipe(periodDaysSchema).default(7) }),
    response: analyticsSchema,
  }),
};
