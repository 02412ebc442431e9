import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { isUnderWay, type GenerationProgress } from '@flashcard-quiz/core/api/routes/generate';
import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { GenerateRequest } from '@flashcard-quiz/core/generation/generate-request';
import { SECOND } from '@flashcard-quiz/core/time';
import type { Device } from '../device';
import { appendCards } from '../library/cards';
import { insertDeck } from '../library/decks';
import { MissingRowError } from '../store/writer';
import {
  keptCards,
  readDraft,
  readDrafts,
  removeDraft,
  writeDraft,
  type DeckDraft,
} from './deck-draft';

/** The server answers within 25 seconds even when it has no news. */
const FOLLOW_TIMEOUT = 35 * SECOND;

export const isUnfinished = ({ status }: DeckDraft) =>
  status === 'unconfirmed' || isUnderWay(status);

const isError = (error: unknown, code: string) => error instanceof ApiError && error.code === code;

export function createGeneration({ store, api, newId }: Device) {
  const read = (id: string) => readDraft(store.db, id);
  const forget = (id: string) => store.write((writer) => removeDraft(writer, id));

  function change(id: string, apply: (draft: DeckDraft) => void) {
    return store.write(async (writer) => {
      const draft = await readDraft(writer.db, id);
      if (!draft) return;
      apply(draft);
      await writeDraft(writer, draft);
    });
  }

  const newDraft = (fields: Pick<DeckDraft, 'title' | 'request' | 'status' | 'cards'>) => ({
    ...fields,
    id: newId(),
    received: 0,
    createdAt: store.now(),
  });

  /** Replies may overlap or arrive out of order, so each card is taken once and an end is final. */
  function takeNews(id: string, after: number, { status, error, cards }: GenerationProgress) {
    return change(id, (draft) => {
      const unseen = cards.slice(draft.received - after);
      draft.cards.push(...unseen);
      draft.received += unseen.length;
      if (isUnfinished(draft)) Object.assign(draft, { status, error });
    });
  }

  async function ask(
    route: 'followGeneration' | 'stopGeneration',
    id: string,
    signal?: AbortSignal,
  ) {
    const draft = await read(id);
    if (!draft || !isUnfinished(draft)) return;
    const after = draft.received;
    try {
      const options = { signal, timeout: FOLLOW_TIMEOUT };
      await takeNews(id, after, await api.call(route, { requestId: id, after }, options));
    } catch (error) {
      if (!isError(error, 'not_found')) throw error;
      const cause = draft.status === 'unconfirmed' ? 'unreachable' : 'not_found';
      await takeNews(id, after, { status: 'failed', error: cause, cards: [] });
    }
  }

  /** The student's own action must not wait for the server, nor fail with it. */
  function stopUnheard(draft: DeckDraft) {
    if (isUnfinished(draft)) api.call('stopGeneration', { requestId: draft.id }).catch(() => {});
  }

  return {
    draft: read,
    drafts: () => readDrafts(store.db),

    /**
     * The draft is stored before the request goes out. If the reply is lost, asking for the same
     * thing again names the same job, and so is charged once.
     */
    async start(request: GenerateRequest, title: string): Promise<string> {
      const { id } = await store.write(async (writer) => {
        const earlier = (await readDrafts(writer.db)).find(
          (draft) =>
            isUnfinished(draft) && JSON.stringify(draft.request) === JSON.stringify(request),
        );
        const draft = earlier ?? newDraft({ title, request, status: 'unconfirmed', cards: [] });
        await writeDraft(writer, draft);
        return draft;
      });

      try {
        await api.call('startGeneration', { ...request, requestId: id });
      } catch (error) {
        const isRefused = !isError(error, 'unreachable');
        if (isRefused && (await read(id))?.status === 'unconfirmed') await forget(id);
        throw error;
      }
      await change(id, (draft) => {
        if (draft.received === 0) Object.assign(draft, { status: 'waiting', error: undefined });
      });
      return id;
    },

    /** Waits for the job's next cards and stores them. */
    fetchNews: (id: string, signal?: AbortSignal) => ask('followGeneration', id, signal),
    stop: (id: string) => ask('stopGeneration', id),

    async addQuickDraft(cards: DraftCard[], title: string): Promise<string> {
      const draft = newDraft({ title, request: null, status: 'done', cards });
      await store.write((writer) => writeDraft(writer, draft));
      return draft.id;
    },

    rename: (id: string, title: string) => change(id, (draft) => void (draft.title = title)),
    addCard: (id: string, card: DraftCard) => change(id, ({ cards }) => void cards.push(card)),
    editCard: (id: string, index: number, edit: Partial<DeckDraft['cards'][number]>) =>
      change(id, ({ cards }) => void Object.assign(cards[index] ?? {}, edit)),

    async discard(id: string) {
      const draft = await read(id);
      await forget(id);
      if (draft) stopUnheard(draft);
    },

    /** The draft goes in the transaction that stores its cards, so they are saved exactly once. */
    async save(id: string, into: { deckId: string } | { title: string }): Promise<string> {
      const { draft, deckId } = await store.write(async (writer) => {
        const draft = await readDraft(writer.db, id);
        if (!draft) throw new MissingRowError(`draft ${id}`);
        const sourceType = draft.request ? (`ai_${draft.request.source}` as const) : 'manual';
        const deckId = 'deckId' in into ? into.deckId : newId();
        if ('title' in into) await insertDeck(writer, deckId, { title: into.title, sourceType });
        await appendCards(writer, deckId, keptCards(draft), newId);
        await removeDraft(writer, id);
        return { draft, deckId };
      });
      stopUnheard(draft);
      return deckId;
    },
  };
}
