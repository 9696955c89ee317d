import { useFormState, useWatch } from 'react-hook-form';
import { factLabel } from '#domain/listings/facts.js';
import { Fold } from '../kit';

/** A fold around the fields of these facts, which opens when one has an answer or a fault. */
export function FoldedFacts({ control, title, facts, offer, children }) {
  const names = facts.map(({ name }) => name);
  const hasAnswer = useWatch({
    control,
    name: names,
    compute: (values) => values.some((value) => value?.length > 0),
  });
  const { errors } = useFormState({ control, name: names });
  return (
    <Fold
      title={title}
      detail={facts
        .filter(({ partOf }) => !names.includes(partOf))
        .map((fact) => factLabel(fact, offer))
        .join(', ')}
      isNeeded={hasAnswer}
      isHeldOpen={names.some((name) => errors[name])}
    >
      {children}
    </Fold>
  );
}
