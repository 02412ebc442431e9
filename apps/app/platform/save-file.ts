import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A phone has no downloads folder that apps share, so the student picks where the file goes. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
