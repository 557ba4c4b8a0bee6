import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { email, flag, line, optional, phone, secret, text, timeZone } from './fields.js';

const password = secret('Enter your password');
const newPassword = secret('Choose a password').min(
  LIMITS.passwordMin,
  `At least ${LIMITS.passwordMin} characters`,
);

export const signUpSchema = z.object({
  email,
  password: newPassword,
  display_name: optional(line(LIMITS.name)),
});

export const signInSchema = z.object({ email, password });

export const magicLinkSchema = z.object({ email });

export const magicLinkProofSchema = z.object({ token: text(LIMITS.line), password: optional(password) });

export const refreshSchema = z.object({ refresh_token: text(LIMITS.line) });

export const profileSchema = z.object({
  display_name: line(LIMITS.name, 'Enter your name').optional(),
  phone: optional(phone),
  notifications_enabled: flag().optional(),
});

export const passwordChangeSchema = z.object({
  current_password: optional(password),
  new_password: newPassword,
});

export const organizationSchema = z.object({
  name: line(LIMITS.name, 'Enter a name'),
  time_zone: optional(timeZone),
});
