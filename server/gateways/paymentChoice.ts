import type { Settings } from '../settings';
import type { PaymentGateway } from './payment';
import { OWN_TERMINAL, testGateway } from './paymentBuiltIn';
import { loadGatewayModule } from './paymentModule';

export async function openGateway({ testPayments, paymentGateway }: Settings): Promise<PaymentGateway> {
  if (testPayments) return testGateway();
  return paymentGateway ? loadGatewayModule(paymentGateway) : OWN_TERMINAL;
}
