import type { UploadedFile } from '@flashcard-quiz/core/api/routes/files';
import {
  cardCountSchema,
  notesSchema,
  pageRangeSchema,
  topicSchema,
  type GenerateRequest,
} from '@flashcard-quiz/core/generation/generate-request';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { collapseSpaces } from '@flashcard-quiz/core/text/fold';
import { toStorable } from '@flashcard-quiz/core/text/storable';
import type { Resolver } from 'react-hook-form';

/** The name under which the form is kept on the device. */
export const KEPT_FORM = 'generate';

/** All three sources are held at once, so that switching between them loses nothing. */
export interface GenerateForm {
  source: GenerateRequest['source'];
  topic: string;
  notes: string;
  file: (UploadedFile & { name: string }) | null;
  from: string;
  to: string;
  count: string;
}

/** `draftId` is the draft made from exactly these values. Saving that draft clears the form. */
export type KeptForm = GenerateForm & { draftId?: string };

export const BLANK_FORM: GenerateForm = {
  source: 'topic',
  topic: '',
  notes: '',
  file: null,
  from: '',
  to: '',
  count: String(LIMITS.aiCards.default),
};

const pagesOf = ({ from, to, file }: GenerateForm) => ({
  from: Number(from.trim() || 1),
  to: Number(to.trim() || file?.pages),
});

function sourceFault(form: GenerateForm): [keyof GenerateForm, string | undefined] {
  if (form.source !== 'file') {
    const schema = form.source === 'topic' ? topicSchema : notesSchema;
    return [form.source, schema.safeParse(form[form.source]).error?.issues[0]?.message];
  }
  if (!form.file) return ['file', 'noFile'];
  const pages = pageRangeSchema.safeParse(pagesOf(form));
  return ['to', pages.success && pages.data.to <= form.file.pages ? undefined : 'pageRange'];
}

/** Checks the count and the chosen source only. */
export const checkForm: Resolver<GenerateForm> = (form) => {
  const countFault = cardCountSchema.safeParse(Number(form.count)).error?.issues[0]?.message;
  const faults = [sourceFault(form), ['count', countFault] as const].flatMap(([field, message]) =>
    message ? [[field, { type: 'validate', message }] as const] : [],
  );
  return faults.length > 0
    ? { values: {}, errors: Object.fromEntries(faults) }
    : { values: form, errors: {} };
};

export function requestOf(form: GenerateForm): GenerateRequest {
  const { source } = form;
  const count = Number(form.count);
  if (source === 'file')
    return { source, fileId: form.file?.id ?? '', pages: pagesOf(form), count };
  return { source, text: form[source].trim(), count };
}

const LONGEST_HEADING = 60;

/** The topic, the file's name or the heading of the notes. Empty when the notes have none. */
export function titleOf(form: GenerateForm): string {
  const firstLine = form.notes
    .trim()
    .replace(/^#+|\n[^]*/g, '')
    .trim();
  const isHeading = firstLine.length <= LONGEST_HEADING && !/[.:=\t–—]| - /.test(firstLine);
  const fileName = form.file?.name.replace(/\.\w{2,4}$/, '') ?? '';
  const title = {
    topic: form.topic,
    notes: isHeading ? firstLine : '',
    file: fileName.replace(fileName.includes(' ') ? /_/g : /[_-]/g, ' '),
  }[form.source];
  const tidy = toStorable(collapseSpaces(title).slice(0, LIMITS.deckTitle));
  return tidy.replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase());
}
