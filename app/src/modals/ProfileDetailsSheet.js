import { profileChangesSchema } from '#domain/accounts/accounts.js';
import { Button, Sheet, TextField, useSheetForm } from '../components/kit';
import { useChangeProfileMutation } from '../redux/api/accountApi';
import { showSuccess } from '../services/toasts';

function DetailsForm({ user, onSaved }) {
  const [changeProfile] = useChangeProfileMutation();
  const form = useSheetForm(profileChangesSchema, { name: user.name, email: user.email ?? '' });
  const save = form.submit(async (changes) => {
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
