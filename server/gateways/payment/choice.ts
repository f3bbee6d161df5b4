import type { Settings } from '../../settings';
import type { PaymentGateway } from './gateway';
import { OWN_TERMINAL, testGateway } from './builtIn';
import { loadGatewayModule } from './operatorModule';

export async function openGateway({ testPayments, paymentGateway }: Settings): Promise<PaymentGateway> {
  if (testPayments) return testGateway();
  return paymentGateway ? loadGatewayModule(paymentGateway) : OWN_TERMINAL;
}
