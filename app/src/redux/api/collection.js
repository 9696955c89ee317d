import { keyedPost } from './keyedPost';

/** A mutation that adds an item under `path`, or changes the one that its `id` names. */
export const saving = (path, tag) => ({
  query: ({ id, key, ...data }) =>
    id ? { method: 'PATCH', url: `${path}/${id}`, data } : keyedPost(path, { key, ...data }),
  invalidatesTags: [tag],
});

export const removing = (path, tag) => ({
  query: (id) => ({ method: 'DELETE', url: `${path}/${id}` }),
  invalidatesTags: [tag],
});
