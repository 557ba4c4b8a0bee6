import { email as emailSchema } from '../../domain/schemas/fields.js';
import { requireData } from '../data/dataDir.js';
import { openStore } from '../data/store.js';
import { createLinkForAccount } from '../services/magicLinks.js';
import { blame, urlOf } from '../settings.js';

const NO_LOG = { debug() {}, info() {}, warn() {}, error() {} };

export const signInLink = {
  operands: ['EMAIL'],
  summary: 'print a link that signs a locked-out user in, once, within 15 minutes',
  failure: 'Cannot make a link',
  async run(settings, address) {
    const { data: email } = emailSchema.safeParse(address);
    if (!email) throw new Error(`${address} is not an email address`);
    requireData(settings);
    const store = await openStore(settings, NO_LOG).catch(
      blame(settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'),
    );
    const publicUrl = settings.publicUrl ?? urlOf(settings.host, settings.port);
    return createLinkForAccount({ store, publicUrl }, email).finally(store.close);
  },
};
