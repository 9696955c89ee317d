import { profileChangesSchema } from '#domain/accounts/accounts.js';
import { Button, Sheet, TextField, useSheetGuard } from '../components/kit';
import { useEditForm } from '../hooks/useSchemaForm';
import { useChangeProfileMutation, useProfileQuery } from '../redux/api/accountApi';
import { showSuccess } from '../services/toasts';

function DetailsForm({ user, onSaved }) {
  // The profile was loaded when the app started, and another device may have changed it since.
  useProfileQuery();
  const [changeProfile] = useChangeProfileMutation();
  const form = useEditForm(profileChangesSchema, { name: user.name, email: user.email ?? '' });
  useSheetGuard(form.formState.isDirty);
  const save = form.submitEdits(async (changes) => {
    await changeProfile(changes).unwrap();
    showSuccess('Profile saved');
    onSaved();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        isRequired
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <Button title="Save" writes isBusy={form.isSubmitting} onPress={save} />
    </>
  );
}

export function ProfileDetailsSheet({ user, isOpen, onClose }) {
  return (
    <Sheet title="Your details" isOpen={isOpen} onClose={onClose}>
      <DetailsForm user={user} onSaved={onClose} />
    </Sheet>
  );
}
