import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { t } from 'i18next';
import { storageProblem } from '@/platform/storage-error';

export function errorMessage(error: unknown): string {
  const problem = storageProblem(error);
  if (problem) return t(`errors.storage.${problem}`);
  return error instanceof ApiError ? t(`errors.${error.code}`) : t('errors.unexpected');
}
