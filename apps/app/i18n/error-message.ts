import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { t } from 'i18next';

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? t(`errors.${error.code}`) : t('errors.unexpected');
}
