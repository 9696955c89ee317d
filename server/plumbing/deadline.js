export class NoAnswerError extends Error {}

/** The result of `work`, or a rejection if it takes too long. The work itself is not stopped. */
export async function withDeadline(milliseconds, work) {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new NoAnswerError(`No answer in ${milliseconds} ms`)),
      milliseconds,
    );
  });
  try {
    return await Promise.race([work(), deadline]);
  } finally {
    clearTimeout(timer);
  }
}
