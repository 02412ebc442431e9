import type { healthRoutes } from '@flashcard-quiz/core/api/routes/health';
import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';

export function healthHandlers({ model }: Services): Handlers<typeof healthRoutes> {
  return {
    health() {
      const { state, downloaded } = model.status();
      return { status: 'ok', model: state, modelDownloaded: downloaded };
    },
  };
}
