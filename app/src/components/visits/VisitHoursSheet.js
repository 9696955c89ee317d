import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import {
  MOST_PERIODS,
  USUAL_PERIODS,
  WEEKDAYS,
  visitHoursSchema,
} from '#domain/enquiries/visit-hours.js';
import { useSetVisitHoursMutation, useVisitHoursQuery } from '../../redux/api/visitHoursApi';
import { showSuccess, withToast } from '../../services/toasts';
import {
  Button,
  ChipsField,
  FieldPair,
  PendingPart,
  SelectField,
  Sheet,
  Text,
  useSheetForm,
} from '../kit';
import { TIME_LABELS } from './timeLabels';

function Period({ control, name, onRemove }) {
  return (
    <View className="gap-3 rounded-[20px] border border-line p-4">
      <ChipsField control={control} name={`${name}.days`} label="Days" options={WEEKDAYS} />
      <FieldPair>
        <SelectField control={control} name={`${name}.from`} label="From" options={TIME_LABELS} />
        <SelectField control={control} name={`${name}.to`} label="Until" options={TIME_LABELS} />
      </FieldPair>
      {onRemove && <Button kind="quiet" isSmall title="Remove these hours" onPress={onRemove} />}
    </View>
  );
}

function HoursForm({ listingId, periods, onSaved, onStopped }) {
  const [setHours, { isLoading }] = useSetVisitHoursMutation();
  const isSet = periods.length > 0;
  const { control, submit, isSubmitting } = useSheetForm(visitHoursSchema, {
    periods: isSet ? periods : USUAL_PERIODS.slice(0, 1),
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'periods' });

  const save = submit(async (hours) => {
    await setHours({ listingId, ...hours }).unwrap();
    showSuccess('Visit hours saved');
    onSaved();
  });

  async function stop() {
    if (await withToast(setHours({ listingId, periods: [] }), 'Bookings stopped')) onStopped();
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Period
          key={id}
          control={control}
          name={`periods.${index}`}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MOST_PERIODS && (
        <Button
          kind="secondary"
          isSmall
          icon="plus"
          title="Add other hours"
          onPress={() => append(USUAL_PERIODS[fields.length], { shouldFocus: false })}
        />
      )}
      <View className="gap-1">
        <Button title="Save hours" writes isBusy={isSubmitting} onPress={save} />
        {isSet && (
          <Button
            kind="quietDanger"
            title="Stop taking bookings"
            writes
            disabled={isLoading}
            onPress={stop}
          />
        )}
      </View>
    </>
  );
}

function Hours({ listingId, ...handlers }) {
  const query = useVisitHoursQuery(listingId);
  const hours = query.currentData;
  return (
    <>
      <Text color="label">
        Seekers book half an hour within these hours, every week, and it is confirmed at once.
        Visits that are already booked stay as they are.
      </Text>
      {hours ? (
        // Another device may have changed them since they were cached.
        <HoursForm key={JSON.stringify(hours)} listingId={listingId} {...hours} {...handlers} />
      ) : (
        <PendingPart name="Your hours" query={query} />
      )}
    </>
  );
}

/** Where an owner opens, changes or closes a listing's visit hours. `onSaved` follows opening them. */
export function VisitHoursSheet({ listing, isOpen, onClose, onSaved }) {
  return (
    <Sheet title="Visit hours" isOpen={isOpen} onClose={onClose}>
      <Hours
        listingId={listing.id}
        onStopped={onClose}
        onSaved={() => {
          onClose();
          onSaved?.();
        }}
      />
    </Sheet>
  );
}
