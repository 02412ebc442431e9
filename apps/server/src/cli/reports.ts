import { Command } from 'commander';
import { listReports } from '../features/reports/reports';
import { withDatabase } from './with-database';

export const reportsCommand = new Command('reports')
  .description('print what students have reported as JSON, newest first')
  .action(async () => {
    const reports = await withDatabase(listReports);
    const dated = reports.map((report) => ({ ...report, createdAt: new Date(report.createdAt) }));
    console.log(JSON.stringify(dated, null, 2));
  });
