import {z} from 'zod';
import {timestampSchema} from '../../http/schemas.ts';
import {userSchema} from '../users/schemas.ts';

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    profile: userSchema,
    records: z
      .record(z.string(), z.array(z.unknown()))
      .meta({description: 'Lists by subject, such as games and reservations.'}),
  })
  .meta({id: 'AccountExport'});

export type AccountExport = z.infer<typeof accountExportSchema>;
