import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { placeColumns } from '../addresses/place.js';

export const providers = pgTable(
  'providers',
  {
    id: primaryId(),
    name: text().notNull(),
    phoneE164: text('phone_e164'),
    trades: text().array().notNull(),
    ...placeColumns(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('providers_in_order').on(table.createdAt, table.id),
    index('providers_by_city').on(table.cityId, table.createdAt, table.id),
    index('providers_by_pin').on(table.lat, table.lng),
  ],
);
