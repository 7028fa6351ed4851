import { BarChart } from '@mantine/charts';
import { Card, SimpleGrid, Text } from '@mantine/core';
import { type Overview, OVERVIEW_DAY_COUNT } from '@short-video/contract/staff';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api';
import { formatElapsedTime } from '../../ui/format';
import { Page, Section } from '../../ui/Page';
import { QueryView } from '../../ui/QueryView';

function StatCard({ label, value, path }: { label: string; value: string; path: string }): ReactNode {
  return (
    <Card component={Link} to={path}>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text fz={30} fw={800}>
        {value}
      </Text>
    </Card>
  );
}

function ChartCard({ title, bars }: { title: string; bars: { label: string; count: number }[] }): ReactNode {
  return (
    <Card>
      <Section title={title}>
        <BarChart
          h={220}
          data={bars}
          dataKey="label"
          series={[{ name: 'count', label: 'Count', color: 'accent.4' }]}
          yAxisProps={{ allowDecimals: false, width: 40 }}
          xAxisProps={{ minTickGap: 24 }}
          barProps={{ radius: [3, 3, 0, 0] }}
          maxBarWidth={48}
          tickLine="none"
        />
      </Section>
    </Card>
  );
}

function OverviewContent({ overview }: { overview: Overview }): ReactNode {
  const { days, queueAges, oldestOpenCaseAt, pendingAppealCount } = overview;
  const openCaseCount = queueAges.reduce((sum, { caseCount }) => sum + caseCount, 0);
  const getDailyBars = (metric: 'signups' | 'posts' | 'reports') =>
    days.map((day) => ({ label: dayjs(day.date).format('MMM D'), count: day[metric] }));
  const ageBars = queueAges.map(({ minAgeHours, caseCount }, index) => {
    const maxAgeHours = queueAges[index + 1]?.minAgeHours;
    return { label: maxAgeHours ? `${minAgeHours}–${maxAgeHours} h` : `Over ${minAgeHours} h`, count: caseCount };
  });
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <StatCard label="Waiting for review" value={openCaseCount.toLocaleString()} path="/queue" />
        <StatCard
          label="Longest wait"
          value={oldestOpenCaseAt ? formatElapsedTime(oldestOpenCaseAt) : 'None'}
          path="/queue"
        />
        <StatCard label="Pending appeals" value={pendingAppealCount.toLocaleString()} path="/appeals" />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <ChartCard title="Sign-ups" bars={getDailyBars('signups')} />
        <ChartCard title="Posts" bars={getDailyBars('posts')} />
        <ChartCard title="Reports" bars={getDailyBars('reports')} />
        <ChartCard title="Queue age" bars={ageBars} />
      </SimpleGrid>
    </>
  );
}

export function OverviewPage(): ReactNode {
  const overviewQuery = useQuery({ queryKey: ['overview'], queryFn: api.getOverview });
  return (
    <Page title="Overview" description={`The queue right now, and the last ${OVERVIEW_DAY_COUNT} days in UTC.`}>
      <QueryView query={overviewQuery}>{(overview) => <OverviewContent overview={overview} />}</QueryView>
    </Page>
  );
}
