import { collapseSpaces, fold } from '@flashcard-quiz/core/text/fold';
import type { Device } from '../device';

export interface FolderSummary {
  id: string;
  name: string;
}

export function createFolders({ store, newId }: Device) {
  return {
    /** By name. */
    async folders(): Promise<FolderSummary[]> {
      const folders = await store.db
        .selectFrom('folder')
        .select(['id', 'name'])
        .where('deletedAt', 'is', null)
        .orderBy('id')
        .execute();
      return folders.sort((a, b) => fold(a.name).localeCompare(fold(b.name)));
    },

    createFolder: (name: string) =>
      store.write(async (writer) => {
        const id = newId();
        await writer.create('folder', [
          { id, name: collapseSpaces(name), createdAt: writer.now, deletedAt: null },
        ]);
        return id;
      }),

    renameFolder: (id: string, name: string) =>
      store.write((writer) => writer.update('folder', [{ id, name: collapseSpaces(name) }])),
  };
}
