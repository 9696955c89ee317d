import fastifyStatic from '@fastify/static';
import * as z from 'zod';
import { PHOTO_LIMITS } from '#domain/listings/photos.js';
import { acceptFiles, withSpooledFile } from '../../plumbing/http/multipart.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { checkPhotoFormat } from './formats.js';
import { PHOTO_FOLDER } from './photo-files.js';
import { UPLOADS_A_MINUTE } from './turns.js';
import { DAILY_UPLOADS, storePhoto } from './uploads.js';

export async function uploadRoutes(app, services) {
  await acceptFiles(app);

  app.post(
    '/uploads',
    {
      config: { perMinute: UPLOADS_A_MINUTE },
      schema: {
        summary: 'Store a JPEG, PNG or WebP photo, sent as the multipart field "file"',
        consumes: ['multipart/form-data'],
        response: { 201: z.object({ url: z.string() }) },
      },
    },
    async (request, reply) => {
      await spendDailyAllowance(services, request.user, DAILY_UPLOADS);
      const url = await withSpooledFile(request, PHOTO_LIMITS.uploadMegabytes, async (filePath) => {
        await checkPhotoFormat(filePath);
        return storePhoto(services, request.user, filePath);
      });
      return reply.code(201).send({ url });
    },
  );
}

export async function photoRoutes(app, { files }) {
  await app.register(fastifyStatic, { serve: false });

  app.get(
    `/${PHOTO_FOLDER}/:name`,
    {
      config: { access: 'public' },
      schema: {
        summary: 'A stored photo. What an address shows never changes.',
        params: z.object({ name: z.string().regex(/^[\w-]+\.(jpg|webp)$/) }),
      },
    },
    ({ params }, reply) =>
      reply
        .header('cross-origin-resource-policy', 'cross-origin')
        .sendFile(params.name, files.pathOf(PHOTO_FOLDER), { maxAge: '1y', immutable: true }),
  );
}
