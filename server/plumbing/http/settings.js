import * as z from 'zod';

export function settingsRoutes(app, { config, gateway }) {
  app.get(
    '/settings',
    {
      config: { access: 'guests' },
      schema: {
        summary: 'What the operator has set up',
        response: {
          200: z.object({
            paymentsAvailable: z.boolean(),
            collectsCard: z.boolean(),
            payeeNeeds: z.array(z.string()),
            publicUrl: z.string().nullable().describe('What a shared link starts with'),
            lenderName: z.string().nullable(),
            mapTileUrl: z.string().nullable(),
            mapTileCredit: z.string().nullable(),
          }),
        },
      },
    },
    () => ({
      paymentsAvailable: Boolean(gateway),
      collectsCard: Boolean(gateway?.collectsCard),
      payeeNeeds: gateway?.payeeNeeds ?? [],
      publicUrl: config.publicUrl ?? null,
      lenderName: config.lenderName ?? null,
      mapTileUrl: config.mapTileUrl ?? null,
      mapTileCredit: config.mapTileCredit ?? null,
    }),
  );
}
