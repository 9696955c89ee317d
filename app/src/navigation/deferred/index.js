import { DEFERRED_PARTS } from './parts';

/**
 * A component whose code runs only once it is drawn.
 * @param {string} name Its key in parts.js, which is also the name that its file exports.
 */
export function deferred(name) {
  return function Deferred(props) {
    const Part = DEFERRED_PARTS[name]()[name];
    return <Part {...props} />;
  };
}
