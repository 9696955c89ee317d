import { Notice } from '../kit';

export const SafetyLine = () => (
  <Notice tone="waiting" icon="shield">
    Never pay to visit. A real owner will not ask you to.
  </Notice>
);
