import type { Route, RouteTable } from '@flashcard-quiz/core/api/route';
import type { Request, Response } from 'express';
import type * as z from 'zod';

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Rejects with an `ApiError` unless the request carries a live session. */
export type Authenticate = (request: Request, response: Response) => Promise<Caller>;

export interface Exchange {
  request: Request;
  response: Response;
}

type Context<R extends Route> = R['access'] extends 'user'
  ? Exchange & { caller: Caller }
  : Exchange;

/** A stream's handler writes and ends the response itself. An upload's reads the request itself. */
type Reply<R extends Route> = R['transport'] extends 'stream' ? void : z.input<R['output']>;

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    input: z.output<Table[Name]['input']>,
    context: Context<Table[Name]>,
  ) => Reply<Table[Name]> | Promise<Reply<Table[Name]>>;
};
