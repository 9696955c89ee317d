import assert from 'node:assert/strict';
import { linkTo } from './route-table.js';

const nameOf = ({ route, tab }) =>
  [route.replace(/\B[A-Z]/g, '-$&').toLowerCase(), tab].filter(Boolean).join('-');

const pageOf = (view) => (view.needsOwnPage ? view : view.who);

/**
 * Gives a way to go through views, on one loaded page for each person.
 * @param {Function} open From `startBrowser`.
 * @param {{ people: object, samples?: object }} content
 */
export function walkerOf(open, { people, samples = {} }) {
  /**
   * @param {import('./views.js').View[]} views
   * @param {{ prepare?: Function, check: Function }} steps `prepare` gets each page before it loads.
   *   `check` gets the view and its person, who can `arrive()` at it and `look(state)`.
   */
  return async function walk(views, { prepare, check }) {
    const faults = [];
    for (const page of new Set(views.map(pageOf))) {
      const onPage = views.filter((view) => pageOf(view) === page);
      const person = await open(people[onPage[0].who], 'profile', { prepare });
      await person.sees(/^(Profile|Send code|Welcome to Chaabi)$/);
      for (const view of onPage) {
        const look = (state) => person.look(`${state}/${nameOf(view)}`);
        const link = linkTo(view.route, { ...view.params, ...samples[view.of] });
        const arriveAfresh = () => person.visit(link);
        // A visitor's screens are the ones that the app opens on.
        const arrive = view.who === 'visitor' ? arriveAfresh : () => person.follow(link);
        await check({ ...person, arrive, arriveAfresh, look }, view).catch(({ message }) =>
          faults.push(`${nameOf(view)}: ${message}`),
        );
      }
      await person.page.context().close();
    }
    assert.ok(faults.length === 0, faults.join('\n'));
  };
}
