import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { PURPOSES, TYPES, isOfferedFor } from '#domain/listings/kinds.js';
import { Avatar, Chip, Chips, Field, Row, Section } from '../kit';
import { FromAd } from './ad/FromAd';

const TYPE_ICONS = {
  apartment: 'office-building-outline',
  house: 'home',
  room: 'bed-outline',
  pg: 'bunk-bed-outline',
  shared_flat: 'users',
  plot: 'map',
  shop: 'storefront-outline',
  office: 'briefcase',
};

const PROMISES = [
  ['tag', 'Free, with no brokerage', 'People deal with you directly.'],
  ['shield', 'Verified by our staff', 'It usually takes under 48 hours.'],
  ['lock', 'Your number is not on show', 'Only people who enquire get it.'],
];

export function TypeStep({ form: { control, clearErrors }, isDraft }) {
  const purpose = useController({ control, name: 'purpose' });
  const type = useController({ control, name: 'type' });
  const isOffered = (key) => isOfferedFor(key, purpose.field.value || 'rent');

  function choosePurpose(chosen) {
    purpose.field.onChange(chosen);
    if (!isOfferedFor(type.field.value, chosen)) type.field.onChange('');
  }

  function chooseType(chosen) {
    type.field.onChange(chosen);
    clearErrors('purpose');
    if (!isOffered(chosen)) purpose.field.onChange('rent');
  }

  return (
    <>
      <Section title="What are you posting?">
        <FromAd control={control} name="purpose">
          <Field isRequired label="It is for" error={purpose.fieldState.error?.message}>
            <Chips
              label="Purpose"
              options={PURPOSES}
              value={purpose.field.value}
              onChange={choosePurpose}
            />
          </Field>
        </FromAd>
      </Section>
      <FromAd control={control} name="type">
        <Field
          isRequired
          label="Property type"
          hint={purpose.field.value === 'sale' && 'Rooms, PGs and shared flats are for rent only'}
          error={type.fieldState.error?.message}
        >
          <View role="radiogroup" aria-label="Property type" className="flex-row flex-wrap gap-x-2">
            {Object.entries(TYPES).map(([key, title]) => (
              <Chip
                key={key}
                role="radio"
                title={title}
                icon={TYPE_ICONS[key]}
                aria-checked={key === type.field.value}
                isSelected={key === type.field.value}
                isMuted={!isOffered(key)}
                onPress={() => chooseType(key)}
              />
            ))}
          </View>
        </Field>
      </FromAd>
      {isDraft && (
        <View className="rounded-[20px] bg-wash px-4 py-1">
          {PROMISES.map(([icon, title, detail]) => (
            <Row key={icon} leading={<Avatar icon={icon} size={40} />} {...{ title, detail }} />
          ))}
        </View>
      )}
    </>
  );
}
