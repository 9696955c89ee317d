import { Notice } from '../kit';

export function TokenWarning({ category }) {
  if (category !== 'token_deposit') return null;
  return (
    <Notice tone="waiting" title="This is not escrow">
      The money goes straight to the owner. Pay only after you have seen the property and met them.
    </Notice>
  );
}
