// A seller's moves on a delivery order: sending it with a driver or by post, and acting while the driver is on the way.
import assert from 'node:assert/strict';
import { isIn, isInShop } from './facts';
import { showTab, type Move } from './moves';
import { fromMenu, inDetail, isUndoable, onOrder, present, send, takeStep } from './orderTaps';

const awaitsSending = order =>
  isIn(order, 'accepted', 'ready') && order.fulfilment === 'delivery' && !order.timeline.some(({ type }) => type === 'driver_delivered');

export const DELIVERY_MOVES: Record<string, Move> = {
  'sends a run': onOrder(3, awaitsSending, async (turn, order) => {
    await showTab(turn, 'In progress');
    await turn.phone.tap(/^Select orders$/);
    await turn.phone.tap(/^Select (all|oldest)/);
    await turn.phone.tap(/^Send \d+ with driver$/);
    return send(turn, order, /^Confirm \d+ stops?$/);
  }),
  'posts a parcel': {
    ...onOrder(5, awaitsSending, async (turn, order) => {
      const { phone, dice } = turn;
      const [carrier, trackingNumber] = [dice.pick(['UPS', 'Evri']), dice.chance(0.7) ? `1Z${order.number}` : null];
      await inDetail(/^(Request delivery|Send by post|Send again)$/, /^By post$/)(turn, order);
      await phone.type(/^Carrier$/, carrier);
      if (trackingNumber) await phone.type(/^Tracking number$/, trackingNumber);
      await send(turn, order, /^Mark as posted$/);
      const { status, due, parcels } = await present(turn, order);
      assert.deepEqual(
        [status, due, parcels.map(parcel => [parcel.carrier, parcel.trackingNumber])],
        ['fulfilled', order.due, [[carrier, trackingNumber]]]
      );
    }),
    endsWithWrite: true,
  },
  'fulfils before the driver reports': onOrder(12, order => order.status === 'out_for_delivery' && order.due > 0, takeStep),
  'undoes a handover by a driver': onOrder(5, order => order.delivery && isUndoable(order), fromMenu(/^Undo /)),
  'opens Call off': onOrder(3, order => order.status === 'out_for_delivery', inDetail(/^Call off$/)),
  'opens Switch to pickup': onOrder(1, order => isInShop(order) && order.fulfilment === 'delivery', fromMenu(/^Switch to pickup$/)),
};
