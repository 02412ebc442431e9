import { useEffect, useState } from 'react';
import { useClient } from '@/data/client';
import { uploadFile } from '@/data/upload-file';
import type { PickedFile } from '@/platform/pick-file';
import type { GenerateForm } from './generate-form';

interface Attempt {
  file: PickedFile;
  controller: AbortController;
  /** From 0 to 1. */
  sent: number;
  error?: unknown;
}

/** One upload at a time. Starting another, or leaving the screen, cancels it. */
export function useUpload(onUploaded: (file: NonNullable<GenerateForm['file']>) => void) {
  const { api } = useClient();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const running = attempt?.controller;
  useEffect(() => () => running?.abort(), [running]);

  async function send(file: PickedFile) {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (state: Pick<Attempt, 'sent' | 'error'>) =>
      setAttempt((shown) => (shown?.controller === controller ? { ...shown, ...state } : shown));

    setAttempt({ file, controller, sent: 0 });
    try {
      const uploaded = await uploadFile(api, file, {
        signal,
        onProgress: (sent) => show({ sent }),
      });
      if (signal.aborted) return;
      onUploaded({ ...uploaded, name: file.name });
      setAttempt(null);
    } catch (error) {
      show({ sent: 0, error });
    }
  }

  return { attempt, send, cancel: () => setAttempt(null) };
}

export type Upload = ReturnType<typeof useUpload>;
