export async function uploadForm({ uri, name }) {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
