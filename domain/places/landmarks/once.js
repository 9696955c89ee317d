/**
 * Builds each answer on first use and keeps it, since a phone rarely needs more than one city.
 * @template Key, Value
 * @param {(key: Key) => Value} build
 * @returns {(key: Key) => Value}
 */
export function once(build) {
  const built = new Map();
  return (key) => {
    if (!built.has(key)) built.set(key, build(key));
    return built.get(key);
  };
}
