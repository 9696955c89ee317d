import { useSettingsQuery } from '../../redux/api/accountApi';
import { TextField } from '../kit';

/** What the gateway wants of a payee besides the account: some of `phone` and `pan`. */
export function usePayeeNeeds() {
  const { data } = useSettingsQuery(undefined, { refetchOnMountOrArgChange: false });
  return data?.payeeNeeds ?? [];
}

export function IdentityFields({ control, needs }) {
  const common = { control, isRequired: true, autoComplete: 'off', autoCorrect: false };
  return (
    <>
      {needs.includes('phone') && (
        <TextField {...common} name="phone" label="Their mobile number" inputMode="tel" />
      )}
      {needs.includes('pan') && (
        <TextField
          {...common}
          name="pan"
          label="Account holder’s PAN"
          autoCapitalize="characters"
          hint="The bank checks it against the account. Chaabi does not keep it."
        />
      )}
    </>
  );
}
