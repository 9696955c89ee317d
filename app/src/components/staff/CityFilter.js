import { useState } from 'react';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { Chips, Sheet, SideChip } from '../kit';

const EVERYWHERE = 'all';
const OPTIONS = { [EVERYWHERE]: 'All cities', ...CITY_NAMES };

/** @param {{ value?: string, onChange: (cityId: string | undefined) => void }} props */
export function CityFilter({ value = EVERYWHERE, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(choice) {
    setIsOpen(false);
    onChange(choice === EVERYWHERE ? undefined : choice);
  }

  return (
    <>
      <SideChip
        icon="map-pin"
        title={OPTIONS[value]}
        label={`${OPTIONS[value]}, filter by city`}
        isSelected={value !== EVERYWHERE}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Filter by city" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Chips label="City" options={OPTIONS} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
