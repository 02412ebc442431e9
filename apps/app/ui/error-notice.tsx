import { errorMessage } from '@/i18n/error-message';
import { Notice } from './notice';

/** Why a form was not accepted. Shows nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="wrong" message={errorMessage(error)} /> : null;
}
