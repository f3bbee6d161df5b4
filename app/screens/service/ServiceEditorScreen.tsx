import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { useRead } from '../../hooks/data/useRead';
import { useScreenTitle } from '../../hooks/ui/useScreenTitle';
import type { StackProps } from '../../navigation/routes';
import { ServiceForm } from './ServiceForm';

export default function ServiceEditorScreen({ route }: StackProps<'ServiceEditor'>): ReactElement {
  const serviceId = route.params?.serviceId ?? '';
  const read = useRead('GET /stores/:id/services/:serviceId', { params: { serviceId }, enabled: serviceId !== '' });
  useScreenTitle(serviceId ? undefined : t('services.newTitle'));

  return serviceId ? <AwaitRead read={read}>{service => <ServiceForm key={service.id} service={service} />}</AwaitRead> : <ServiceForm />;
}
