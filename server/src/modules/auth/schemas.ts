import {z} from 'zod';
import {languageSchema} from '../../http/schemas.ts';
import {userSchema} from '../users/schemas.ts';

/** The mailbox syntax of RFC 5321 without quoting or IP addresses. Zod's default refuses valid local parts. */
const EMAIL_PATTERN =
  /^(?=[^@]{1,64}@)[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+[a-z][a-z\d-]{0,61}[a-z\d]$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({pattern: EMAIL_PATTERN}));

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
