import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { Payout } from '@storefront/core/contract/payments';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { isSoundIban, looksLikeIban } from '@storefront/core/rules/text/iban';
import type { Backend } from '../../backend';
import { rowsOf } from '../../store/records';
import { loadStore } from '../stores/queries';
import { readerOf, writeStore, type StoreReader } from '../../store/storeWriter';
import { answerOf } from './actions';

export async function readPayout(reader: StoreReader): Promise<Payout> {
  const { gateway } = reader.backend;
  const accounts = rowsOf(reader, 'payoutAccounts', { gateway: gateway.name });
  const account = await accounts.select(['holder', 'masked']).executeTakeFirst();
  return { needed: gateway.setPayoutAccount !== undefined, account: account ?? null };
}

/** The number goes to the gateway, and only its last four characters are kept. */
export async function setPayout(backend: Backend, storeId: string, { holder, number }: BodyOf<'PUT /stores/:id/payout'>): Promise<Payout> {
  const { gateway } = backend;
  if (!gateway.setPayoutAccount) throw conflict('payout_not_needed', 'Your own card terminal pays you directly, so no payout is needed.');
  if (looksLikeIban(number) && !isSoundIban(number)) throw invalidField('number', 'That IBAN has a mistake in it. Check each character.');
  const { currency } = await loadStore(readerOf(backend, storeId));
  const verdict = await answerOf(backend, gateway.setPayoutAccount({ storeId, currency, holder, number }));
  if (verdict !== 'done') throw invalidField('number', 'The payment service did not accept this account.');

  const account = { holder, masked: `•••• ${number.slice(-4)}` };
  const row = { ...account, gateway: gateway.name };
  await writeStore(backend, storeId, async tx => {
    await tx.db
      .insertInto('payoutAccounts')
      .values({ storeId, ...row })
      .onConflict(clash => clash.column('storeId').doUpdateSet(row))
      .execute();
    tx.emit({ type: 'store.changed' });
  });
  return { needed: true, account };
}
