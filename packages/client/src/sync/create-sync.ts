import type { Device } from '../device';
import { purgeOwnTrash } from './erase';
import { openBookmark } from './exchange';
import { adoptEverything } from './held-rows';
import { dismissRefusal, readRefusals } from './refusals';
import { SyncEngine } from './sync-engine';

export async function createSync(device: Device) {
  const { store } = device;
  // A full disk must not keep the app from opening; the next start tries again.
  if (device.userId === null) await store.write(purgeOwnTrash).catch(() => {});
  const engine = new SyncEngine(device, await openBookmark(device));
  await engine.recount();

  return {
    /** Syncs now, and from then on by itself. */
    start: () => engine.start(),
    stop: () => engine.stop(),
    /** Resolves when the queue is sent and the pull is done. Works without `start`. */
    syncNow: () => engine.syncNow(),
    setOnline: (online: boolean) => engine.setOnline(online),
    setVisible: (visible: boolean) => engine.setVisible(visible),
    status: engine.feed.status,
    subscribe: engine.feed.subscribe,

    /** Newest first. */
    refusals: () => readRefusals(store.db),
    async dismissRefusal(id: number): Promise<void> {
      await store.write((writer) => dismissRefusal(writer, id));
      await engine.recount();
    },

    /** Copies work done without an account into this one. The guest's database is left as it is. */
    async adopt(guest: Device): Promise<void> {
      await adoptEverything(store, guest.store);
      await engine.recount();
    },
  };
}
