export const TRANSIENT_FOLDER = 'transient';

export const privateKeyOf = ({ id, isTransient }) =>
  `${isTransient ? TRANSIENT_FOLDER : 'private'}/${id}`;
