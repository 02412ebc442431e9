export function fileForm(bytes: Uint8Array | string, name = 'lecture.pdf', field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes as BlobPart]), name);
  return form;
}
