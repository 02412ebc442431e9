import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { PageRange } from '@flashcard-quiz/core/generation/generate-request';
import type { Db } from '../../db/schema';

/** The text of the user's own file: all of it, or the chosen pages. */
export async function readFilePages(
  db: Db,
  userId: string,
  { fileId, pages: range }: { fileId: string; pages?: PageRange },
) {
  const file = await db
    .selectFrom('uploadedFiles')
    .select('pages')
    .where((row) => row.and({ userId, id: fileId }))
    .executeTakeFirst();
  if (!file?.pages) throw new ApiError('file_expired');

  const { from = 1, to = Infinity } = range ?? {};
  const pages = file.pages.filter(
    ({ number }) => number !== null && number >= from && number <= to,
  );
  if (!pages.some(({ text }) => text.trim())) throw new ApiError('pages_empty');
  return pages;
}
