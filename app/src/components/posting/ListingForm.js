import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readListingForm } from '#domain/listings/form.js';
import { useStepBack } from '../../hooks/useStepBack';
import { NEW_LISTING, workForgotten, workSaved } from '../../redux/slices/postingSlice';
import { Body, StepContent, Steps } from '../kit';
import { AdBox } from './ad/AdBox';
import { WorkId } from './ad/FromAd';
import { DetailsStep } from './DetailsStep';
import { FormActions } from './FormActions';
import { ResumedNotice, StatusNotice, TypedNumbersNotice } from './FormNotices';
import { LocationStep } from './LocationStep';
import { OpenWebField } from './OpenWebField';
import { PhotosStep } from './photos/PhotosStep';
import { usePhotos } from './photos/usePhotos';
import { STEPS } from './steps';
import { TypeStep } from './TypeStep';
import { useKeptOnLeaving } from './useKeptOnLeaving';
import { useListingForm } from './useListingForm';
import { useSaveListing } from './useSaveListing';

const TITLES = STEPS.map(({ title }) => title);

/** Brings the first field at fault into sight. Chips and the map cannot do that by taking focus. */
function useRevealFault({ setFocus }, faulty) {
  const scroller = useRef(null);
  useEffect(() => {
    if (['type', 'lat'].includes(faulty?.name)) scroller.current.scrollToEnd();
    else if (['rooms', 'photos'].includes(faulty?.name)) scroller.current.scrollTo({ y: 0 });
    else if (faulty) setFocus(faulty.name);
  }, [faulty, setFocus]);
  return scroller;
}

function SteppedForm({ id, listing, onSaved, onDiscard }) {
  const { form, step, goTo, showProblems, faulty, resumedStep } = useListingForm(id, listing);
  const photos = usePhotos(id, listing);
  const scroller = useRevealFault(form, faulty);
  const { send, sending } = useSaveListing(listing, {
    onSaved,
    onRefused(problems) {
      if (problems.photos) photos.uploadAgain();
      return showProblems(problems);
    },
  });
  useStepBack(step, goTo);
  useKeptOnLeaving(id);

  const isDraft = listing.status === 'draft';
  const read = () => readListingForm({ ...form.getValues(), photos: photos.urls });

  function next() {
    if (!showProblems(read().problems, step)) goTo(step + 1);
  }

  function checkAndSend(action) {
    const { listing: fields, unreadable, problems } = read();
    const isPartial = action === 'save' && isDraft;
    const faults = isPartial
      ? unreadable
      : { ...problems, photos: photos.holdUp ?? problems.photos };
    if (!showProblems(faults)) send(action, { ...fields, isPublic: form.getValues('isPublic') });
  }

  return (
    <WorkId value={id}>
      <Steps titles={TITLES} current={step} />
      <Body
        key={step}
        ref={scroller}
        footer={
          <FormActions
            {...{ step, sending }}
            status={listing.status}
            onBack={() => goTo(step - 1)}
            onNext={next}
            onSend={checkAndSend}
          />
        }
      >
        <StepContent>
          {step === resumedStep && <ResumedNotice id={id} onDiscard={onDiscard} />}
          <StatusNotice listing={listing} isFirstStep={step === 0} />
          {step === 0 && isDraft && <AdBox id={id} form={form} />}
          {step === 0 && <TypeStep form={form} isDraft={isDraft} />}
          {step === 1 && <LocationStep form={form} />}
          {step === 2 && <DetailsStep form={form} listingId={listing.id} />}
          {step === 2 && <TypedNumbersNotice control={form.control} />}
          {step === 3 && <OpenWebField control={form.control} />}
          {step === 3 && <PhotosStep form={form} photos={photos} />}
        </StepContent>
      </Body>
    </WorkId>
  );
}

/** The four steps, for a saved listing or for the beginnings of a new one. */
export function ListingForm({ listing: loaded }) {
  const dispatch = useDispatch();
  const [discards, setDiscards] = useState(0);
  // If a new listing saves and then fails to submit, the next try must not make a second one.
  const [lastSaved, setLastSaved] = useState(null);
  const listing = lastSaved?.version > (loaded.version ?? -1) ? lastSaved : loaded;
  const id = listing.id ?? NEW_LISTING;

  function noteSaved(saved) {
    setLastSaved(saved);
    dispatch(workSaved({ id, listing: saved }));
  }

  function discard() {
    dispatch(workForgotten(id));
    setDiscards(discards + 1);
  }

  return (
    <SteppedForm key={discards} id={id} listing={listing} onSaved={noteSaved} onDiscard={discard} />
  );
}
