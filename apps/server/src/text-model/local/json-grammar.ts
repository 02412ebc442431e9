import type { GbnfJsonSchema, Llama, LlamaGrammar } from 'node-llama-cpp';

const KEPT_GRAMMARS = 64;

/** Makes grammars that allow only one-line JSON of a schema, and keeps the latest for reuse. */
export function jsonGrammars(llama: Llama) {
  const kept = new Map<string, LlamaGrammar>();

  return async (schema: Record<string, unknown>): Promise<LlamaGrammar> => {
    const key = JSON.stringify(schema);
    const known = kept.get(key);
    if (known) return known;

    const roomy = await llama.createGrammarForJsonSchema<GbnfJsonSchema>(schema as GbnfJsonSchema);
    const grammar = await llama.createGrammar({ grammar: withoutLineBreaks(roomy.grammar) });
    if (kept.size >= KEPT_GRAMMARS) kept.clear();
    kept.set(key, grammar);
    return grammar;
  };
}

/** node-llama-cpp's grammar allows indentation and demands four closing newlines, a token each. */
function withoutLineBreaks(grammar: string): string {
  return grammar
    .replace(String.raw` "\n\n\n\n" [\n]*`, '')
    .replace(/^(whitespace-\S+) ::= .*$/gm, '$1 ::= [ ]?')
    .replace(/^(comma-whitespace-\S+) ::= .*$/gm, '$1 ::= "," [ ]?');
}
