import * as z from 'zod';
import { notFound } from '../../plumbing/errors.js';
import { findFinishedWrite, hashOf, writeId } from './recent-writes.js';

export function writeRoutes(app, services) {
  app.get(
    '/writes/:id',
    {
      schema: {
        summary: 'How the write with this Write-Id succeeded, for a client that missed the answer',
        params: z.object({ id: writeId }),
        response: { 200: z.object({ status: z.int(), answer: z.string().describe('As JSON') }) },
      },
    },
    async ({ user, params }) => {
      const write = await findFinishedWrite(services, hashOf(services, user.id, params.id));
      if (!write) throw notFound('request');
      return write;
    },
  );
}
