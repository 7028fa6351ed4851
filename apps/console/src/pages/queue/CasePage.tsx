import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { api } from '../../api';
import { Page } from '../../ui/Page';
import { QueryView } from '../../ui/QueryView';
import { CaseDetail } from './CaseDetail';

export function CasePage(): ReactNode {
  const { id = '' } = useParams();
  const caseQuery = useQuery({ queryKey: ['report-case', id], queryFn: () => api.getReportCase(id) });
  return (
    <Page title="Report" description="What was reported, by whom, and what came of it.">
      <QueryView query={caseQuery}>{(reportCase) => <CaseDetail key={id} reportCase={reportCase} />}</QueryView>
    </Page>
  );
}
