export interface ReportTables {
  reports: {
    /** Who reported it. */
    userId: string;
    subjectKind: 'tutorReply';
    subjectId: string;
    reason: string;
    /** A copy, so that the report can be judged after its subject is deleted. */
    text: string;
    /** What the text was an answer to. */
    context: string;
    createdAt: number;
  };
}
