import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { appliesTo, isFoldedFor } from '#domain/listings/facts.js';
import { FieldPair, FieldSection } from '../kit';
import { FromAd } from './ad/FromAd';
import { FactField } from './FactField';
import { FoldedFacts } from './FoldedFacts';
import { PriceGuide } from './PriceGuide';
import { DETAILS } from './steps';
import { useAreaFromSides } from './useAreaFromSides';

/** Short fields that share a line. */
const BESIDE = { floor: 'totalFloors', lengthFt: 'widthFt' };
// The chips for rooms ask about a 1 RK.
const WITHOUT_OWN_LINE = [...Object.values(BESIDE), 'isStudio'];

function Fields({ control, facts, offer, listingId }) {
  const fieldOf = (fact) => (
    <FromAd control={control} name={fact.name}>
      <FactField offersStudio {...{ control, fact, offer }} />
    </FromAd>
  );
  return facts
    .filter(({ name }) => !WITHOUT_OWN_LINE.includes(name))
    .map((fact) => {
      const beside = facts.find(({ name }) => name === BESIDE[fact.name]);
      return (
        <Fragment key={fact.name}>
          {beside ? (
            <FieldPair>
              {fieldOf(fact)}
              {fieldOf(beside)}
            </FieldPair>
          ) : (
            fieldOf(fact)
          )}
          {fact.name === 'price' && <PriceGuide {...{ control, listingId }} />}
        </Fragment>
      );
    });
}

export function DetailsStep({ form, listingId }) {
  const { control } = form;
  const [type, purpose, sharing, possession] = useWatch({
    control,
    name: ['type', 'purpose', 'sharing', 'possession'],
  });
  const offer = { type, purpose, sharing, possession };
  useAreaFromSides(form);
  return DETAILS.map(({ title, more, facts }) => {
    const asked = facts.filter((fact) => appliesTo(fact, offer));
    const folded = asked.filter((fact) => isFoldedFor(fact, type));
    const inView = asked.filter((fact) => !isFoldedFor(fact, type));
    return (
      <FieldSection key={title} title={title}>
        <Fields {...{ control, offer, listingId }} facts={inView} />
        {folded.length > 0 && (
          <FoldedFacts {...{ control, offer }} title={more} facts={folded}>
            <Fields {...{ control, offer }} facts={folded} />
          </FoldedFacts>
        )}
      </FieldSection>
    );
  });
}
