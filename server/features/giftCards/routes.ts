import type { Api } from '../../http/api';
import { editGiftCard, issueGiftCard } from './actions';
import { listGiftCards, loadGiftCard } from './queries';

export function giftCardRoutes({ handle }: Api): void {
  handle('GET /stores/:id/gift-cards', call => listGiftCards(call, call.query));
  handle('POST /stores/:id/gift-cards', call => call.write(tx => issueGiftCard(tx, call.body)));
  handle('GET /stores/:id/gift-cards/:giftCardId', call => loadGiftCard(call, call.params.giftCardId));
  handle('PATCH /stores/:id/gift-cards/:giftCardId', call => call.write(tx => editGiftCard(tx, call.params.giftCardId, call.body)));
}
