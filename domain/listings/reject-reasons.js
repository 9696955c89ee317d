/** Staff choose by `title`. The owner reads the `words`, which say what to mend. */
export const REJECT_REASONS = [
  { title: 'Unclear photos', words: 'The photos are unclear. Please take new ones in daylight.' },
  {
    title: 'Another property’s photos',
    words: 'The photos seem to show another property. Please use your own.',
  },
  {
    title: 'Wrong pin',
    words: 'The pin does not match the address. Please move it onto the building.',
  },
  { title: 'Mistyped price', words: 'The price looks mistyped. Please check it.' },
  {
    title: 'Phone number',
    words: 'Please remove the phone number. People reach you through Contact owner.',
  },
  { title: 'Brokerage', words: 'Only owners can list here, and no brokerage may be asked.' },
  {
    title: 'Unfair condition',
    words: 'Please remove the condition about religion, caste or diet.',
  },
  {
    title: 'Listed twice',
    words: 'This property is already listed. Please edit that listing instead.',
  },
];

/** Adds a ready-made reason to what has been written, or takes it out again. The rest stays. */
export function toggleReason(written, words) {
  const parts = written.includes(words) ? written.split(words) : [written, words];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join('\n');
}
