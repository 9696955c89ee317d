/** What sending a listing to staff is called, by the status that it has. */
export const SUBMIT_TITLES = { draft: 'Submit', rejected: 'Resubmit', closed: 'Relist' };
