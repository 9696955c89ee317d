import { Notice, TextField } from '../kit';
import { BankFields } from './BankFields';
import { CATEGORY_LOOKS } from './categoryLooks';
import { IdentityFields, usePayeeNeeds } from './IdentityFields';

export function PayeeFields({ control, category }) {
  const { nameLabel, referenceHint } = CATEGORY_LOOKS[category];
  const name = {
    control,
    name: 'name',
    label: nameLabel,
    isRequired: true,
    autoCapitalize: 'words',
  };
  const reference = { control, name: 'reference', autoCorrect: false };
  const identity = <IdentityFields control={control} needs={usePayeeNeeds()} />;
  return category === 'education' ? (
    <>
      <TextField {...name} />
      <TextField {...reference} label="Student ID" isRequired autoCapitalize="characters" />
      <Notice>Add a bank account only if the institution has given you one.</Notice>
      <BankFields control={control} />
      {identity}
    </>
  ) : (
    <>
      <TextField {...name} hint="As on their bank account" />
      <BankFields control={control} isRequired />
      {identity}
      <TextField {...reference} label="Reference" hint={referenceHint} />
    </>
  );
}
