import { MINUTE } from '#domain/basics/time.js';
import { uploadForm } from '../../services/uploadForm';
import { addEndpoints } from './api';

export const { useUploadPhotoMutation } = addEndpoints([], (build) => ({
  uploadPhoto: build.mutation({
    queryFn: async ({ uri, onProgress }, api, options, request) =>
      request({
        method: 'POST',
        url: '/uploads',
        data: await uploadForm({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
        // Half a megabyte can outlast the usual 15 seconds on a weak signal.
        timeout: MINUTE,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
  }),
}));
