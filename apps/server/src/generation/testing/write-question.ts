import type { ModelRequest } from '../../text-model/text-model';

/** The note that a request for a card shows to the model. */
export const noteIn = ({ messages }: ModelRequest) => messages.at(-1)!.text;

/** A script for `ScriptedModel` that turns each note with a gap into a faithful question. */
export function writeQuestion(request: ModelRequest): string {
  const note = noteIn(request).replace(/^\(.*?\) /, '');
  const question = note.replace(/[[\]]/g, '').replace(/^./, (first) => first.toUpperCase());
  return JSON.stringify({ question: `${question}?` });
}
