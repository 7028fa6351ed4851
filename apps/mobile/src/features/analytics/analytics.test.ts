import { analyticsRoutes } from '@short-video/contract/analytics';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/app-driver';
import { buildVideo } from '../../../test/builders';
import { mockRoute, openScreen } from '../../../test/mock-server';
import { formatChange, getAxisStep } from './metrics';

describe('the Analytics screen', () => {
  // BarChart never clears its setTimeout, so a real one would fire during the next test file.
  beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));
  afterAll(() => jest.useRealTimers());

  function openAnalytics() {
    const video = buildVideo();
    mockRoute(analyticsRoutes.getAnalytics, ({ query }) => ({
      dailyStats: [
        { userId: video.authorId, date: '2030-03-01', views: 30, likes: 1, followersGained: 0 },
        { userId: video.authorId, date: '2030-03-02', views: 40, likes: 2, followersGained: 0 },
      ],
      totals: { views: 10 * query.periodDays, likes: 3, followersGained: 0 },
      previousTotals: { views: 140, likes: 0, followersGained: 0 },
      topVideos: [{ video, views: 2 * query.periodDays, averageCompletion: 0.754 }],
    }));
    return openScreen('/analytics');
  }

  it('shows the total and the change of the chosen period', async () => {
    await openAnalytics();

    await pressControl('Last 28 days');

    expect(await screen.findByRole('tab', { name: 'Views: 280, +100%' })).toBeOnTheScreen();
  });

  it('charts the chosen metric', async () => {
    await openAnalytics();

    await pressControl(/^Likes/, 'tab');

    expect(screen.getByRole('img', { name: 'Mar 1: 1; Mar 2: 2' })).toBeOnTheScreen();
  });

  it("shows a top video's views in the chosen period", async () => {
    await openAnalytics();

    await pressControl('Last 28 days');

    expect(await screen.findByText('56 views')).toBeOnTheScreen();
  });

  it("shows a top video's average completion", async () => {
    await openAnalytics();

    expect(await screen.findByText('75% watched on average')).toBeOnTheScreen();
  });
});

it.each([
  { total: 90, previousTotal: 100, expected: '−10%' },
  { total: 5, previousTotal: 0, expected: '+5' },
  { total: 0, previousTotal: 0, expected: 'No change' },
])('formats the change from $previousTotal to $total as $expected', ({ total, previousTotal, expected }) => {
  expect(formatChange(total, previousTotal)).toBe(expected);
});

it.each([
  { maxValue: 0, expected: 1 },
  { maxValue: 5, expected: 2 },
  { maxValue: 1130, expected: 300 },
])('divides an axis up to $maxValue into 4 steps of $expected', ({ maxValue, expected }) => {
  expect(getAxisStep(maxValue, 4)).toBe(expected);
});
