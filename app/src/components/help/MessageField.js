import { TextField } from '../kit';

/** A form's `text`. Takes TextField's props. */
export const MessageField = (props) => (
  <TextField
    multiline
    name="text"
    hint="We never need a card number or a one-time code, and remove any that we find."
    {...props}
  />
);
