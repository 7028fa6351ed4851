import type { Analytics, Metrics, PeriodDays } from '@short-video/contract/analytics';
import type { Context } from '../../context';
import { toVideo } from '../videos/videos.mappers';
import { listDailyStats, listTopVideos } from './analytics.repository';

function sumMetrics(days: Metrics[]): Metrics {
  const sumMetric = (name: keyof Metrics): number => days.reduce((sum, day) => sum + day[name], 0);
  return { views: sumMetric('views'), likes: sumMetric('likes'), followersGained: sumMetric('followersGained') };
}

export async function getAnalytics(
  context: Context,
  { viewerId, periodDays }: { viewerId: string; periodDays: PeriodDays },
): Promise<Analytics> {
  const [days, videoRows] = await Promise.all([
    listDailyStats(context, viewerId, 2 * periodDays),
    listTopVideos(context, viewerId, periodDays),
  ]);
  const dailyStats = days.slice(periodDays);
  return {
    dailyStats,
    totals: sumMetrics(dailyStats),
    previousTotals: sumMetrics(days.slice(0, periodDays)),
    topVideos: videoRows.map((row) => ({
      video: toVideo(context, viewerId, row),
      views: row.views,
      averageCompletion: row.completionSum / row.views,
    })),
  };
}
