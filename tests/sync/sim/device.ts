import { openNodeSqlite } from '@flashcard-quiz/client/store/node-sqlite';
import { openTestClient } from '@flashcard-quiz/client/testing/test-client';
import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { HOUR } from '@flashcard-quiz/core/time';

class Killed extends Error {}

/** A real client with a bad link, a wrong clock and a process that can die at any statement. */
export class SimulatedDevice {
  client;
  offlineUntil = 0;
  signedIn = true;
  private skew = 0;
  /** The skews that the device may still be correcting for. */
  private believedSkews = [0];
  private statementsLeft = Infinity;
  private lastPush;
  private readonly disk = openNodeSqlite();

  constructor(private readonly world) {}

  /** How far from the true time an edit made now can be dated through no fault of the sync. */
  get doubt() {
    return Math.max(...this.believedSkews.map((skew) => Math.abs(skew - this.skew)));
  }

  setClockWrong() {
    this.believedSkews.push(this.skew);
    this.skew = this.world.dice.between(-9 * HOUR, 9 * HOUR);
  }

  async open() {
    this.statementsLeft = Infinity;
    this.client = await openTestClient({
      userId: this.world.userId,
      newId: this.world.dice.id,
      clock: () => this.world.now + this.skew,
      fetch: (url, request) => this.fetch(url, request),
      db: {
        all: (sql, parameters) =>
          this.statementsLeft-- > 0 ? this.disk.all(sql, parameters) : Promise.reject(new Killed()),
        close: async () => {},
      },
    });
    return this;
  }

  async close() {
    await this.client.close();
    await this.disk.close();
  }

  /** Whether the work finished. A killed client starts again from what it had committed. */
  async attempt(work: () => Promise<unknown>): Promise<boolean> {
    const { dice, count } = this.world;
    if (this.world.faulty && dice.chance(0.06)) this.statementsLeft = dice.between(0, 25);
    const finished = await work().then(
      () => true,
      (error) => {
        if (error instanceof Killed || error instanceof ApiError) return false;
        throw error;
      },
    );
    await new Promise(setImmediate);
    if (this.world.serverError) throw this.world.serverError;
    if (this.statementsLeft < 0) {
      count('kills');
      await this.client.close();
      await this.disk.all('rollback', []).catch(() => {});
      await this.open();
    }
    this.statementsLeft = Infinity;
    return finished;
  }

  async sync() {
    const finished = await this.attempt(() => this.client.sync.syncNow());
    if (finished) {
      this.believedSkews = [this.skew];
      this.world.oracle.delivered(this);
    }
    return finished;
  }

  private async fetch(url, request) {
    const { world } = this;
    const { dice, count } = world;
    const fault = (name: string, probability: number) =>
      world.faulty && dice.chance(probability) && count(name);
    // The client would take a crash of the server for a dropped reply.
    const send = (url, request) =>
      world.server
        .answer(url, request)
        .catch((error) => Promise.reject((world.serverError = error)));

    if (world.now < this.offlineUntil) throw new TypeError('offline');
    if (!this.signedIn) return Response.json({ error: 'signed_out' }, { status: 401 });
    count('requests');
    if (fault('droppedRequests', 0.1)) throw new TypeError('dropped');
    if (fault('duplicates', 0.04)) await send(url, request);
    const reply = await send(url, request);
    if (this.lastPush && fault('lateDuplicates', 0.04)) await send(url, this.lastPush);
    if (request.body) this.lastPush = request;
    if (fault('droppedReplies', 0.1)) throw new TypeError('dropped');
    if (reply.more && fault('pullsCutShort', 0.5)) this.offlineUntil = world.now + 1;
    return Response.json(reply);
  }
}
