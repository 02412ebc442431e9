import type { SqliteConnection } from '@flashcard-quiz/client/store/sqlite-dialect';
import {
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { startWorker, stopWorker } from './sqlite-worker';
import { StorageError } from './storage-error';
import { takeTabLock } from './tab-lock';

// Only one tab can hold the files, so tabs take turns: see docs/offline.md.

const MEMORY = ':memory:';
const FAIR_TURN_MS = 1000;
const IDLE_WHEN_WANTED_MS = 50;
const IDLE_WHEN_HIDDEN_MS = 3000;

interface Database {
  name: string;
  /** Missing while another tab has the turn. */
  handle?: SQLiteDatabase;
  /** An in-memory database's content between turns. */
  snapshot?: Uint8Array;
  inTransaction: boolean;
}

const databases = new Set<Database>();
let turn: { end: AbortController; since: number; wanted: boolean } | undefined;
let missedChanges = false;
let lastInLine: Promise<unknown> = Promise.resolve();
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let awake = Promise.resolve();
let wake: (() => void) | undefined;

function inLine<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = lastInLine.then(work);
  lastInLine = result.catch(() => {});
  return result;
}

async function checkStorage() {
  if (!isSecureContext) throw new StorageError('insecure');
  try {
    localStorage.getItem('session');
    await navigator.storage.getDirectory();
  } catch {
    throw new StorageError('blocked');
  }
}

async function takeTurn() {
  await checkStorage();
  await awake;
  const mine = (turn = { end: new AbortController(), since: Infinity, wanted: false as boolean });
  try {
    await takeTabLock(mine.end.signal, () => {
      mine.wanted = true;
      planHandOver();
    });
    await startWorker(mine.end.signal);
    mine.since = performance.now();
  } catch (error) {
    // If the page was put away meanwhile, nothing has run yet, so it can try again on its return.
    if (mine.end.signal.aborted) return takeTurn();
    endTurn();
    throw error;
  }
}

function endTurn() {
  if (!turn) return;
  stopWorker();
  turn.end.abort();
  turn = undefined;
  missedChanges = true;
  for (const database of databases) database.handle = undefined;
}

async function handOver() {
  if (!turn || !(turn.wanted || document.hidden)) return;
  if ([...databases].some((database) => database.inTransaction)) return;
  for (const database of databases) {
    if (database.name === MEMORY && database.handle)
      database.snapshot = await database.handle.serializeAsync();
  }
  endTurn();
}

function planHandOver() {
  clearTimeout(idleTimer);
  // If it fails, this tab keeps the turn and the other one asks again.
  const start = () => void inLine(handOver).catch(() => {});
  if (!turn) return;
  if (turn.wanted && performance.now() - turn.since > FAIR_TURN_MS) start();
  else if (turn.wanted) idleTimer = setTimeout(start, IDLE_WHEN_WANTED_MS);
  else if (document.hidden) idleTimer = setTimeout(start, IDLE_WHEN_HIDDEN_MS);
}

function suspend() {
  // There is no time for a snapshot, and ending the worker would lose what is only in memory.
  if ([...databases].some(({ name, handle }) => name === MEMORY && handle)) return;
  if (!wake) awake = new Promise((resolve) => (wake = resolve));
  endTurn();
}

function resume() {
  wake?.();
  wake = undefined;
}

addEventListener('pagehide', suspend);
addEventListener('pageshow', resume);
document.addEventListener('freeze', suspend);
document.addEventListener('resume', resume);
document.addEventListener('visibilitychange', planHandOver);

async function connect(database: Database): Promise<SQLiteDatabase> {
  if (!turn) await takeTurn();
  if (database.handle) return database.handle;
  const options = { useNewConnection: true };
  const handle = database.snapshot
    ? await deserializeDatabaseAsync(database.snapshot, options)
    : await openDatabaseAsync(database.name, options);
  database.handle = handle;
  return handle;
}

/** expo-sqlite's own getAllAsync hides why a statement failed behind an error from finalizing it. */
async function allRows(handle: SQLiteDatabase, sql: string, parameters: readonly unknown[]) {
  const statement = await handle.prepareAsync(sql);
  try {
    const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
    const rows = await result.getAllAsync();
    await statement.finalizeAsync();
    return rows;
  } catch (error) {
    await statement.finalizeAsync().catch(() => {});
    throw error;
  }
}

async function run(database: Database, sql: string, parameters: readonly unknown[]) {
  const interrupted = database.inTransaction && !database.handle;
  if (sql === 'rollback') database.inTransaction = false;
  // On a new connection, the rest of the transaction would be saved without its start.
  if (interrupted) throw new Error('The transaction was interrupted');

  const handle = await connect(database);
  const rows = await allRows(handle, sql, parameters);
  if (sql.startsWith('begin')) database.inTransaction = true;
  if (sql === 'commit') database.inTransaction = false;
  return rows;
}

const inTurn = <Result>(work: () => Promise<Result>) => inLine(() => work().finally(planHandOver));

export async function openDatabase(name: string): Promise<SqliteConnection> {
  const database: Database = { name, inTransaction: false };
  await inTurn(async () => {
    await connect(database);
    databases.add(database);
  });
  return {
    all: (sql, parameters) =>
      inTurn(async () => {
        if (!databases.has(database)) throw new Error('The database is closed');
        return run(database, sql, parameters);
      }),
    close: () =>
      inTurn(async () => {
        if (databases.delete(database)) await database.handle?.closeAsync();
      }),
  };
}

/** It must be closed first. */
export const deleteDatabase = (name: string) =>
  inTurn(async () => {
    if (!turn) await takeTurn();
    await deleteDatabaseAsync(name);
  });

/** Tells when the student comes back to this tab after another may have written. */
export function watchOtherTabs(listener: () => void): () => void {
  const watching = new AbortController();
  const check = () => {
    if (!missedChanges || document.hidden) return;
    missedChanges = false;
    listener();
  };
  for (const event of ['focus', 'pageshow', 'visibilitychange'])
    addEventListener(event, check, { signal: watching.signal });
  return () => watching.abort();
}
