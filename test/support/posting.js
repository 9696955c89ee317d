export const file = (name, buffer, mimeType = 'image/jpeg') => ({ name, buffer, mimeType });

export async function addPhotos(person, files) {
  const choosing = person.page.waitForEvent('filechooser');
  await person.press('Add photos');
  await (await choosing).setFiles(await files);
}

export const hasUploaded = (person, count) =>
  person.control(new RegExp(`^Photo ${count}(, Cover)?$`)).waitFor();

/** From the first step of a listing's form, which is step 1. */
export async function goToStep(person, step) {
  for (let passed = 1; passed < step; passed += 1) await person.press('Next');
}
