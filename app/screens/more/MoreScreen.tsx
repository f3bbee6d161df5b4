import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { TabProps } from '../../navigation/routes';

const MENU = [
  { route: 'Takings', icon: 'bar-chart', tone: 'success' },
  { route: 'Bookings', icon: 'event', tone: 'info' },
  { route: 'Runs', icon: 'local-shipping', tone: 'info' },
  { route: 'Customers', icon: 'people-outline', tone: 'success' },
  { route: 'Coupons', icon: 'local-offer', tone: 'warning' },
  { route: 'GiftCards', icon: 'card-giftcard', tone: 'danger' },
  { route: 'Settings', icon: 'settings', tone: 'neutral' },
] as const;

export default function MoreScreen({ navigation }: TabProps<'More'>): ReactElement {
  return (
    <Screen>
      <Card rows>
        {MENU.map(({ route, icon, tone }) => (
          <ListRow key={route} icon={icon} tone={tone} title={t(`titles.${route}`)} onPress={() => navigation.navigate(route)} />
        ))}
      </Card>
    </Screen>
  );
}
