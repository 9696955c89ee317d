import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useController } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import * as z from 'zod';
import { useSchemaForm } from '../../app/src/hooks/useSchemaForm.js';
import { fill, launch, press, sees, server } from './support/phone.js';

function renderForm() {
  const { result } = renderHook(() => {
    const form = useSchemaForm(z.object({ name: z.string() }), { name: 'Asha' });
    return { ...form, type: useController({ control: form.control, name: 'name' }).field.onChange };
  });
  return async (step) => {
    await act(async () => step(result.current));
    return result.current.hasChanges();
  };
}

test('a form has changes only while a field differs from its default', async () => {
  const hasChangesAfter = renderForm();
  expect(await hasChangesAfter(() => {})).toBe(false);
  expect(await hasChangesAfter((form) => form.type('Ash'))).toBe(true);
  expect(await hasChangesAfter((form) => form.setError('name', { message: 'No' }))).toBe(true);
  expect(await hasChangesAfter((form) => form.submit(() => {})())).toBe(true);
  expect(await hasChangesAfter((form) => form.type('Asha'))).toBe(false);
  expect(await hasChangesAfter((form) => form.setValue('name', 'A', { shouldDirty: true }))).toBe(
    true,
  );
});

test('a form that is sent and emptied guards what is typed next', async () => {
  const hasChangesAfter = renderForm();
  expect(await hasChangesAfter((form) => form.type('Ravi'))).toBe(true);
  expect(await hasChangesAfter((form) => form.submit(() => form.reset({ name: '' }))())).toBe(
    false,
  );
  expect(await hasChangesAfter((form) => form.setValue('name', ''))).toBe(false);
  expect(await hasChangesAfter((form) => form.type('Ravi'))).toBe(true);
});

test('going back from a typed address asks first, also with Android’s Back', async () => {
  const listeners = new Set();
  const listen = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const goBack = () =>
    Platform.OS === 'android'
      ? act(async () => [...listeners].findLast((handles) => handles()))
      : press('Back');

  await launch(await server.signIn(), 'addresses/edit');
  await fill('Address', '14 Palm Grove');
  await goBack();
  await press('Keep editing');
  await waitFor(() => expect(screen.queryByText('Leave without saving?')).toBeNull());
  expect(screen.getByDisplayValue('14 Palm Grove')).toBeTruthy();

  await goBack();
  await press('Discard');
  await sees('Home');
  await waitFor(() => expect(screen.queryByText('Add address')).toBeNull());
  listen.mockRestore();
});
