import {z} from 'zod';
import {languageSchema} from '../../http/schemas.ts';
import {userSchema} from '../users/schemas.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({pattern: /^[\w.!#$%&'*+/=?^`{|}~-]+@([a-z\d-]+\.)+[a-z\d-]{2,}$/}));

export const codeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Must have six digits');

export const codeRequestSchema = z
  .object({email: emailSchema, language: languageSchema.optional()})
  .meta({id: 'CodeRequest'});
export const codeVerificationSchema = codeRequestSchema
  .extend({code: codeSchema})
  .meta({id: 'CodeVerification'});
export const signInResultSchema = z
  .object({token: z.string(), user: userSchema})
  .meta({id: 'SignInResult'});

export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
