import { getDocumentAsync } from 'expo-document-picker';
import { formFile } from './form-file';

export interface PickedFile {
  name: string;
  /** Some Android providers do not tell. */
  size?: number;
  /** Fit only for appending to a `FormData`. */
  content: Blob;
}

/** Offers files of every type, since chat apps mislabel them. Null when the student cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, size: asset.size, content: formFile(asset) } : null;
}
