import { useWatch } from 'react-hook-form';
import { amenityChoices, isAsked } from '#domain/listings/form.js';
import { FURNISHINGS } from '#domain/listings/kinds.js';
import { AmountField, ChipsField, DateField, FieldSection, TextField } from '../kit';
import { AreaField } from './AreaField';
import { PriceGuide } from './PriceGuide';
import { RoomsField } from './RoomsField';

export function DetailsStep({ control, listingId }) {
  const [type, purpose, amenities] = useWatch({ control, name: ['type', 'purpose', 'amenities'] });
  const asks = (name) => isAsked(name, { type, purpose });
  const field = (name, label) => ({ control, name, label });
  return (
    <>
      <FieldSection title="The property">
        {asks('rooms') && <RoomsField control={control} />}
        <AreaField control={control} name="areaSqft" />
        {asks('furnishing') && (
          <ChipsField {...field('furnishing', 'Furnishing')} options={FURNISHINGS} />
        )}
      </FieldSection>
      <FieldSection title="Your terms">
        <AmountField
          isRequired
          {...field('price', purpose === 'rent' ? 'Monthly rent' : 'Price')}
        />
        <PriceGuide {...{ control, listingId }} />
        {asks('deposit') && <AmountField {...field('deposit', 'Deposit')} />}
        {asks('maintenance') && <AmountField {...field('maintenance', 'Maintenance a month')} />}
        <DateField
          {...field('availableFrom', 'Available from')}
          hint="Leave it empty if it is available now"
        />
      </FieldSection>
      <FieldSection title="What stands out">
        <ChipsField
          {...field('amenities', 'Amenities')}
          options={amenityChoices(type, amenities)}
        />
        <TextField isRequired {...field('title', 'Title')} />
        <TextField
          multiline
          {...field('description', 'Description')}
          placeholder="Which way it faces, what is close by, who it suits"
        />
      </FieldSection>
    </>
  );
}
