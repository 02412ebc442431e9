import type { DocumentPickerAsset } from 'expo-document-picker';

export function formFile({ file }: DocumentPickerAsset): Blob {
  if (!file) throw new Error('The picker gave no file');
  return file;
}
