/**
 * The multipart body for a file on this device.
 * @param {{ uri: string, name: string, type: string }} file
 */
export async function uploadForm({ uri, name, type }) {
  const form = new FormData();
  form.append('file', { uri, name, type });
  return form;
}
