/** Backups leave it out, so that erasing a file leaves no copy. */
export const TRANSIENT_FOLDER = 'transient';

export const privateKeyOf = ({ id }) => `${TRANSIENT_FOLDER}/${id}`;
