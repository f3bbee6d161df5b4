import { deflateSync, inflateSync } from 'node:zlib';

/** Text that nearly every order has, so that none has to store it. Stored orders need it to be read, so it never changes. */
const dictionary = Buffer.from(
  '{"id":"","version":5,"position":1,"channel":"online","status":"fulfilled","unseen":false,"customerId":"","customer":{"name":"",' +
    '"email":"","phone":""},"buyerId":"","note":null,"couponId":null,"couponCode":null,"couponPercent":0,"giftCardId":null,' +
    '"giftCardEnding":null,"payments":[{"id":"","at":"","method":"card","tender":"gateway","amount":1}],"paid":{"cash":0,' +
    '"terminal":0,"transfer":0,"gateway":0,"giftCard":0},"due":0,"paymentStatus":"paid","paymentRef":null,"fulfilment":"pickup",' +
    '"deliveryAddress":null,"deliveryLat":null,"deliveryLng":null,"delivery":null,"parcels":[],"wantedAt":null,"readyBy":null,' +
    '"scheduled":false,"packedLineIds":[],"packingVersion":0,"rejectReason":null,"offlineId":null,"createdAt":"","fulfilledAt":"",' +
    '"refunds":[],"attention":[],"timeline":[{"type":"placed","status":"new"},{"type":"paid","paymentId":""},{"type":"accepted"},' +
    '{"type":"ready"}],"lines":[{"id":"","kind":"product","productId":"","serviceId":null,"name":"","unitPrice":1,"qty":1,"net":1,' +
    '"taxPercent":0,"tax":0,"refundedQty":0,"takenQty":1,"restockedQty":0,"writtenOffQty":0}],"subtotal":1,"discount":0,' +
    '"taxMode":"included","taxAdded":0,"taxes":[{"name":"","percent":1,"base":1,"tax":1}],"giftCardApplied":0,"total":1,' +
    '"storeId":"","number":1,"paymentMethod":"cash","dueAt":"'
);

export const compress = (json: string): string => deflateSync(json, { dictionary }).toString('base64');

export const decompress = (text: string): string => inflateSync(Buffer.from(text, 'base64'), { dictionary }).toString();
