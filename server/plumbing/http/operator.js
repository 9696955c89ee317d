import * as z from 'zod';

const detail = z.string().nullable();

const operator = z.object({
  name: detail,
  address: detail,
  contact: detail,
  grievanceOfficer: detail,
  grievanceContact: detail,
});

export function operatorRoutes(app, { config }) {
  app.get(
    '/operator',
    {
      // The legal pages show this before sign-in too.
      config: { access: 'public' },
      schema: {
        summary: 'Who runs this service, and hears complaints',
        response: { 200: operator },
      },
    },
    () => config.operator,
  );
}
