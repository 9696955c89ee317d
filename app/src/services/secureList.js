import { deleteItemAsync, getItemAsync, setItemAsync } from './secureStorage';

/**
 * A few secrets in secure storage, newest first, which sign-out does not clear. If the storage
 * refuses them, they last until the app is closed.
 */
export function secureList(key, most) {
  let unwritten;
  let lastChange = Promise.resolve();

  const read = async () =>
    unwritten ?? (await getItemAsync(key).catch(() => null))?.split(' ') ?? [];

  async function write(items) {
    try {
      await (items.length > 0 ? setItemAsync(key, items.join(' ')) : deleteItemAsync(key));
      unwritten = undefined;
    } catch {
      unwritten = items;
    }
  }

  const change = (changed) => (lastChange = lastChange.then(read).then(changed).then(write));
  const without = (item, items) => items.filter((other) => other !== item);

  return {
    read,
    add: (item) => change((items) => [item, ...without(item, items)].slice(0, most)),
    remove: (item) => change((items) => without(item, items)),
  };
}
