import { nanoid } from '@reduxjs/toolkit';

/**
 * The latest write under each of `/listings`, `/shortlist` and so on, until it is known to have
 * worked. Only the latest, since after Save and Remove another Save is no repeat of the first.
 */
const unconfirmed = new Map();

const collectionOf = ({ url }) => url.split('/')[1];

/** A request's `Write-Id`, which stays the same while it is being tried again. */
export function writeIdOf(config) {
  // One file cannot be told from another.
  if (config.data instanceof FormData) return nanoid();
  const content = JSON.stringify(config);
  const earlier = unconfirmed.get(collectionOf(config));
  const id = earlier?.content === content ? earlier.id : nanoid();
  unconfirmed.set(collectionOf(config), { id, content });
  return id;
}

export function confirmWrite(id) {
  for (const [collection, write] of unconfirmed)
    if (write.id === id) unconfirmed.delete(collection);
}

export const forgetWrites = () => unconfirmed.clear();
