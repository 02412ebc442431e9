import { pino } from 'pino';
import { vi } from 'vitest';
import type { ModelStatus, TextModel } from '../text-model';

export function recordedLog() {
  const lines: Record<string, any>[] = [];
  const log = pino({ level: 'debug' }, { write: (line) => lines.push(JSON.parse(line)) });
  const warnings = () => lines.filter(({ level }) => level >= 40).map(({ msg }) => msg as string);
  return { log, lines, warnings };
}

export async function untilState(model: TextModel, state: ModelStatus['state']) {
  await vi.waitUntil(() => model.status().state === state, { timeout: 120_000, interval: 20 });
}
