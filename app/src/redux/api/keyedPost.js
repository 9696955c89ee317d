/** A POST that the server acts on once for its `key`, however often it is sent. */
export const keyedPost = (url, { key, ...data }) => ({
  method: 'POST',
  url,
  data,
  headers: { 'Idempotency-Key': key },
});

/** Whether a failure has told the user that their key made something else. */
export const isKeyTaken = (failure) => failure.code === 'idempotency_key_reused';
