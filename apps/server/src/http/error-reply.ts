import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

export function replyWithError(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const reply = toApiError(error);
    if (reply.code === 'server_error') {
      log.error({ err: error, method: request.method, path: request.path }, 'A request failed');
    }
    // A stream that has begun can only be cut, which tells the client that it is not whole.
    if (response.headersSent) return void response.destroy();
    response.status(reply.status).type('json').json({ error: reply.code, message: reply.message });
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // express marks its own refusals, such as broken JSON or gzip, with `statusCode` or `status`.
  const { status, expose } = Object(error) as { status?: number; expose?: boolean };
  if (!status || !(expose || error instanceof URIError)) return new ApiError('server_error');
  if (status === 413) return new ApiError('too_large');
  return new ApiError('invalid_input', `Couldn't read the request: ${(error as Error).message}`);
}
