import type { Device } from '../device';
import { createCards } from './cards';
import { createDecks } from './decks';
import { createFolders } from './folders';
import { createSearch } from './search';
import { createTrash } from './trash';

/** Folders, decks and cards. */
export function createLibrary(device: Device) {
  return {
    ...createFolders(device),
    ...createDecks(device),
    ...createCards(device),
    ...createSearch(device),
    ...createTrash(device),

    async studiedDates(): Promise<string[]> {
      const days = await device.store.db.selectFrom('studyDay').select('date').execute();
      return days.map(({ date }) => date);
    },
  };
}
