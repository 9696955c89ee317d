import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { adProblem, fillFromAd } from '#domain/listings/ad-in-form.js';
import { differences } from '#domain/listings/form.js';
import { selectWork, workChanged } from '../../../redux/slices/postingSlice';

const NO_AD = { text: '', fills: {}, spared: {}, overruled: [] };

/** The ad in the paste box. The form follows its text, so emptying the box takes its answers back. */
export function usePastedAd(id, form) {
  const dispatch = useDispatch();
  const ad = useSelector((state) => selectWork(state, id).ad ?? NO_AD);
  // A refused text stays in the box to be shortened, but is neither read nor stored.
  const [text, setText] = useState(ad.text);

  function fill(pasted, overruled) {
    const before = form.getValues();
    const { values, fills, spared } = fillFromAd(pasted, before, { ...ad, overruled });
    for (const [name, value] of Object.entries(differences(before, values))) {
      form.setValue(name, value);
    }
    dispatch(workChanged({ id, ad: { text: pasted, fills, spared, overruled } }));
  }

  function change(pasted) {
    setText(pasted);
    if (!adProblem(pasted)) fill(pasted, pasted ? ad.overruled : []);
  }

  return {
    ...ad,
    text,
    problem: adProblem(text),
    change,
    overrule: () => fill(ad.text, [...ad.overruled, ...Object.keys(ad.spared)]),
  };
}
