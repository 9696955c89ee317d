import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { PHOTO_COUNT } from '#domain/listings/input.js';
import { FieldError, Pill, Section, Text } from '../../kit';
import { PhotoGrid } from './PhotoGrid';
import { PhotoNotices } from './PhotoNotices';

export function PhotosStep({ form: { control, clearErrors }, photos }) {
  const { fieldState } = useController({ control, name: 'photos' });
  const count = photos.items.length;

  // A complaint about the photos ends when their number or readiness changes.
  const condition = `${count} ${photos.holdUp}`;
  const lastCondition = useRef(condition);
  useEffect(() => {
    if (condition !== lastCondition.current) clearErrors('photos');
    lastCondition.current = condition;
  }, [condition, clearErrors]);

  return (
    <Section
      title="Show it at its best"
      action={
        <Pill
          tone={count >= PHOTO_COUNT.min ? 'good' : 'neutral'}
          label={`${count} of ${PHOTO_COUNT.max}`}
        />
      }
    >
      <Text color="muted" className="-mt-2">
        {count === 0
          ? `You need ${PHOTO_COUNT.min} or more. Take them in daylight, with the phone on its side.`
          : 'Tap a photo to move it, remove it or make it the cover.'}
      </Text>
      <FieldError message={fieldState.error?.message} />
      <PhotoNotices photos={photos} />
      <PhotoGrid photos={photos} />
    </Section>
  );
}
