const BREAK = '\u200b';
/** The opening bracket of `<|im_start|>`, `<turn|>`, `</s>`, `[INST]` and their like. */
const TOKEN_OPENING = /<(?=[^\s<>]{1,64}>)|\[(?=\/?[A-Z_]{4,64}\])/g;

/**
 * Puts a zero-width space into anything shaped like a chat template's marker, so that a student's
 * text cannot end its turn and speak as the system. Model servers parse such markers anywhere in a
 * prompt, and llama.cpp parses a model's "user-defined" tokens even in plain text.
 */
export function breakSpecialTokens(text: string): string {
  return text.replace(TOKEN_OPENING, `$&${BREAK}`);
}

/** A model that quotes its prompt copies the breaks too. */
export function removeTokenBreaks(text: string): string {
  return text.replaceAll(BREAK, '');
}
