import { z } from 'zod';

/** Absent, null, blank and mistyped text all read as null, since fields vary between releases. */
const optionalText = z.string().trim().min(1).nullable().default(null).catch(null);

export const currentUserSchema = z.object({ is_admin: z.boolean() });

export const configEntriesSchema = z.array(
  z.object({ entry_id: z.string(), domain: z.string(), state: optionalText }),
);

export const areasSchema = z.array(z.object({ area_id: z.string(), name: optionalText }));

export const devicesSchema = z.array(
  z.object({
    id: z.string(),
    name: optionalText,
    name_by_user: optionalText,
    manufacturer: optionalText,
    model: optionalText,
    serial_number: optionalText,
    sw_version: optionalText,
    area_id: optionalText,
    identifiers: z.array(z.array(z.unknown())).catch([]),
  }),
);
export type RegistryDevice = z.infer<typeof devicesSchema>[number];

export const entitiesSchema = z.object({
  entities: z.array(
    z.object({
      /** Entity id. */
      ei: z.string(),
      /** Platform. */
      pl: optionalText,
      /** Device id. */
      di: optionalText,
      /** Translation key. */
      tk: optionalText,
    }),
  ),
});
export type RegistryEntity = z.infer<typeof entitiesSchema>['entities'][number];

export const statesSchema = z.array(z.object({ entity_id: z.string(), state: z.string() }));

export const routerEventSchema = z.object({
  type: z.string(),
  key: z.string(),
  data: z
    .object({
      instance_name: optionalText,
      server: optionalText,
      border_agent_id: optionalText,
      extended_address: optionalText,
      extended_pan_id: optionalText,
      model_name: optionalText,
      network_name: optionalText,
      thread_version: optionalText,
      vendor_name: optionalText,
    })
    .optional(),
});

/** `s` is the state, and `lu` its time in epoch seconds. */
export const historySchema = z.record(
  z.string(),
  z.array(z.object({ s: z.string().nullable(), lu: z.number() })),
);
export type HistoryRow = z.infer<typeof historySchema>[string][number];
