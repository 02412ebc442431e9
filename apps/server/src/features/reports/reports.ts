import type { Db } from '../../db/schema';
import type { ReportTables } from './tables';

/** Reporting the same thing again only changes the reason. */
export async function fileReport(db: Db, report: ReportTables['reports']) {
  await db
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) =>
      conflict.constraint('reportsKey').doUpdateSet({ reason: report.reason }),
    )
    .execute();
}

export function listReports(db: Db) {
  return db.selectFrom('reports').selectAll().orderBy('createdAt', 'desc').execute();
}
