import * as z from 'zod';
import { ROLES } from '../labels.js';
import { flag, id, maybeId, maybeText, text, time } from './fields.js';

const user = z.object({
  id,
  org_id: maybeId,
  email: text,
  display_name: text,
  phone: maybeText,
  role: z.enum(ROLES).nullable(),
  contractor_company_id: maybeId,
  active: flag,
  notifications_enabled: flag,
});

export const meReply = user.extend({
  push_token: maybeText,
  has_password: flag,
  needs_current_password: flag.describe('False without a password, and for a while after signing in by link'),
  organization_name: maybeText,
  contractor_company_name: maybeText,
});

export const signedInReply = z.object({ access_token: text, refresh_token: text, user: meReply });

export const magicLinkSentReply = z.object({ mail_configured: flag });

export const magicLinkCheckReply = z.object({ email: text, asks_password: flag });

export const organizationReply = z.object({ id, name: text, time_zone: text, created_at: time });

export const personReply = user.extend({ building_ids: z.array(id) });

export const inviteReply = z.object({
  id,
  email: text,
  role: z.enum(ROLES),
  building_ids: z.array(id),
  contractor_company_id: maybeId,
  expires_at: time,
});

export const newInviteReply = inviteReply.extend({ code: text, link: text, mail_configured: flag });
