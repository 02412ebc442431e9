import { useEffect, useState } from 'react';
import { useClient } from '@/data/client';

/** What is typed in the message box. It outlives a reload, also while it waits for its reply. */
export function useMessageDraft(deckId: string) {
  const { drafts } = useClient();
  const name = `tutor:${deckId}`;
  const [text, setText] = useState('');

  useEffect(() => {
    void drafts.read<string>(name).then((saved = '') => setText((typed) => typed || saved));
  }, [drafts, name]);

  function type(typed: string) {
    setText(typed);
    void drafts.save(name, typed || undefined);
  }

  /** Empties the box for the time being, and puts the text back unless a reply comes. */
  async function sendWith(deliver: () => Promise<boolean>) {
    setText('');
    if (!(await deliver())) setText((typed) => (typed ? `${text}\n${typed}` : text));
    else if ((await drafts.read(name)) === text) await drafts.discard(name);
  }

  return { text, type, sendWith };
}
