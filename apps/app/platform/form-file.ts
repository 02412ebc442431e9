import type { DocumentPickerAsset } from 'expo-document-picker';

/** React Native's XMLHttpRequest streams a part from its `uri`. Android requires a valid type. */
export function formFile({ uri }: DocumentPickerAsset): Blob {
  return { uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob;
}
