import { NIL } from 'uuid';
import * as z from 'zod';
import { AFTER_PHOTO_REQUIRED, actionSchemas, reportSchema } from '../../domain/schemas/leaks.js';

// Forms whose values are not quite a request's body. Every other form uses the domain's schema as it is.

/** The real client_id is the draft's. A draft's building counts only while `buildingOf` still finds it. */
export const reportFormSchema = (buildingOf) =>
  z.preprocess(
    (values) => ({ ...values, client_id: NIL, building_id: buildingOf(values.building_id)?.id }),
    reportSchema,
  );

/** The photos have no ids until they are uploaded. */
export const repairFormSchema = actionSchemas.repair
  .omit({ photo_ids: true })
  .extend({
    photos: z
      .array(z.any())
      .refine((photos) => photos.some(({ kind }) => kind === 'after'), AFTER_PHOTO_REQUIRED),
  })
  .transform(({ photos, ...body }) => body);

const ORIGIN = /^(https?:\/\/)?([^\s/?#@]+)(?:[/?#]|$)/;

/** Takes an address as people type or paste it: "Leaks.Example.org/app/" is https://leaks.example.org. */
export const serverFormSchema = z.object({
  server: z
    .string()
    .trim()
    .toLowerCase()
    .regex(ORIGIN, 'Enter an address such as leaks.example.org')
    .transform((address) => {
      const [, scheme = 'https://', host] = ORIGIN.exec(address);
      return scheme + host;
    }),
});
