import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import { differences, formValuesOf } from '#domain/listings/form.js';
import { suggestTitle } from '#domain/listings/title.js';
import { holdsChanges, selectWork, workChanged } from '../../redux/slices/postingSlice';
import { haptics } from '../../services/haptics';
import { STEPS } from './steps';

/**
 * The listing's fields and current step, with every change kept on the phone as it is made. A route
 * that names a `field` opens at its step.
 */
export function useListingForm(id, listing) {
  const dispatch = useDispatch();
  const store = useStore();
  const [work] = useState(() => selectWork(store.getState(), id));
  const resumedStep = holdsChanges(work) ? work.step : null;
  const { field } = useRoute().params ?? {};
  const askedStep = STEPS.findIndex(({ fields }) => fields.includes(field));
  const [step, setStep] = useState(askedStep < 0 ? (resumedStep ?? 0) : askedStep);
  const saved = { ...formValuesOf(listing), isPublic: Boolean(listing.isPublic) };
  const form = useForm({ defaultValues: { ...saved, ...work.edits } });
  const suggestedTitle = useRef(suggestTitle(form.getValues()));
  const [faulty, setFaulty] = useState(null);

  const keep = useEffectEvent((values, name) => {
    if (form.getFieldState(name).invalid) form.clearErrors(name);
    const edits = differences(saved, values);
    // A new listing's city is the profile's, which may have changed when this work is resumed.
    if (edits.locality) edits.cityId = values.cityId;
    dispatch(workChanged({ id, edits }));
  });

  /** The title follows the other answers until the owner writes their own. */
  const retitle = useEffectEvent((values) => {
    const [before, after] = [suggestedTitle.current, suggestTitle(values)];
    suggestedTitle.current = after;
    if (after !== before && ['', before].includes(values.title)) form.setValue('title', after);
  });

  useEffect(() => {
    function callback({ values, name }) {
      if (!name) return;
      keep(values, name);
      retitle(values);
    }
    return form.subscribe({ formState: { values: true }, callback });
  }, [form]);

  // The form opens on the cached listing. When a newer one arrives, the edits go on top of that.
  const rebase = useEffectEvent(() => {
    const values = { ...saved, ...selectWork(store.getState(), id).edits };
    if (Object.keys(differences(form.getValues(), values)).length > 0) form.reset(values);
  });
  useEffect(() => rebase(), [listing.version]);

  function goTo(index) {
    setStep(index);
    dispatch(workChanged({ id, step: index }));
  }

  /** Opens the first step at fault, of those up to `lastStep`. False when there is none. */
  function showProblems(problems, lastStep = Infinity) {
    const index = STEPS.findIndex(({ fields }) => fields.some((name) => problems[name]));
    if (index < 0 || index > lastStep) return false;
    const names = STEPS[index].fields.filter((name) => problems[name]);
    form.clearErrors();
    for (const name of names) form.setError(name, { message: problems[name] });
    haptics.failure();
    goTo(index);
    setFaulty({ name: names[0] });
    return true;
  }

  return { form, step, goTo, showProblems, faulty, resumedStep };
}
