import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useClient } from '@/data/client';

/** What was half typed under this name: undefined while it is read, and null when there is none. */
export function useStoredDraft<Draft>(name: string): Draft | null | undefined {
  const { drafts } = useClient();
  const [draft, setDraft] = useState<Draft | null>();
  useEffect(() => {
    drafts.read<Draft>(name).then(
      (stored) => setDraft(stored ?? null),
      () => setDraft(null),
    );
  }, [drafts, name]);
  return draft;
}

/**
 * Calls `save` with the form's values after each change. One call runs at a time and stands for
 * all the keystrokes before it, so fast typing on a slow phone builds no backlog.
 */
export function keepSaving<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'subscribe' | 'getValues'>,
  save: (values: Values) => Promise<void>,
): () => void {
  let waiting = false;
  let last = Promise.resolve();
  return form.subscribe({
    formState: { values: true },
    callback() {
      if (waiting) return;
      waiting = true;
      last = last.then(() => {
        waiting = false;
        // The text is still on screen, and saving it for good reports its own failure.
        return save(form.getValues()).catch(() => {});
      });
    },
  });
}
