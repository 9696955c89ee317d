import { useState } from 'react';
import { MOST_AT_ONCE } from '#domain/enquiries/choosing.js';
import { showFailure } from '../../services/toasts';

/**
 * The enquiries ticked among `shown`. One that has since left the list stays ticked, so that a reply
 * can say what became of it.
 */
export function useSelection(shown) {
  const [ticked, setTicked] = useState([]);
  const has = ({ id }) => ticked.some((other) => other.id === id);

  function toggle(enquiry) {
    if (has(enquiry)) setTicked(ticked.filter(({ id }) => id !== enquiry.id));
    else if (ticked.length < MOST_AT_ONCE) setTicked([...ticked, enquiry]);
    else showFailure(new Error(`You can select ${MOST_AT_ONCE} enquiries at a time`));
  }

  return {
    chosen: ticked.map((enquiry) => shown.find(({ id }) => id === enquiry.id) ?? enquiry),
    has,
    toggle,
    selectAll: () => setTicked(shown.slice(0, MOST_AT_ONCE)),
    clear: () => setTicked([]),
  };
}
