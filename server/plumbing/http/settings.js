import * as z from 'zod';

export function settingsRoutes(app, { config, gateway }) {
  app.get(
    '/settings',
    {
      schema: {
        summary: 'What the operator has set up',
        response: {
          200: z.object({
            paymentsAvailable: z.boolean(),
            collectsCard: z.boolean(),
            payeeNeeds: z.array(z.string()),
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
      lenderName: config.lenderName ?? null,
      mapTileUrl: config.mapTileUrl ?? null,
      mapTileCredit: config.mapTileCredit ?? null,
    }),
  );
}
