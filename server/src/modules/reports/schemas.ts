import {z} from 'zod';
import {createTextSchema} from '../../http/schemas.ts';
import {reports} from './tables.ts';

export const reportInputSchema = z
  .object({
    reason: z.enum(reports.reason.enumValues).meta({id: 'ReportReason'}),
    comment: createTextSchema(0, 500).optional(),
  })
  .meta({id: 'ReportInput'});

export type ReportInput = z.infer<typeof reportInputSchema>;
