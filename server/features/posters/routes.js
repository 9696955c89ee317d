import * as z from 'zod';
import { idParams } from '../../plumbing/http/shapes.js';
import { renderSign } from '../../plumbing/pdf/render.js';
import { pdfResponse, sendPdf } from '../../plumbing/pdf/send.js';
import { posterOf } from './posters.js';

export function posterRoutes(app, services) {
  app.get(
    '/listings/:id/poster',
    {
      config: { perMinute: 30 },
      schema: {
        summary: 'A To Let or For Sale poster with a QR code, for the owner of a live listing',
        params: idParams,
        querystring: z.object({
          withPhone: z
            .enum(['true', 'false'], 'Send true or false')
            .optional()
            .describe('Whether to print the owner’s phone number'),
        }),
        response: pdfResponse,
      },
    },
    async ({ user, params, query, protocol, host }, reply) => {
      const poster = await posterOf(services, user, params.id, {
        origin: services.config.publicUrl ?? `${protocol}://${host}`,
        withPhone: query.withPhone === 'true',
      });
      return sendPdf(reply, await renderSign(poster), `${poster.title}.pdf`);
    },
  );
}
