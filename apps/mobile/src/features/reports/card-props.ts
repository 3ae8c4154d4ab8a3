import type { PeriodReport } from '@dealbook/book/reports/report';
import type { Measure } from '@dealbook/domain/reports/tally';

export interface CardProps {
  report: PeriodReport;
  measure: Measure;
}
