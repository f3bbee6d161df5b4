import type { ShopStore } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SmallButton } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../contexts/services';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { browserTab, type BrowserTab } from '../../services/device/browserTab';
import { chime } from '../../services/device/chime';
import { StoreSwitch } from './StoreSwitch';

function NotificationSwitch({ name }: { name: keyof ShopStore['notifications'] }): ReactElement {
  return (
    <StoreSwitch
      label={t(`alerts.${name}`)}
      hint={t(`alerts.${name}Hint`)}
      value={useShop().notifications[name]}
      edit={on => ({ notifications: { [name]: on } })}
    />
  );
}

function BrowserPermission({ tab }: { tab: BrowserTab }): ReactElement {
  const [permission, setPermission] = useState(tab.notificationPermission);
  return (
    <>
      <Hint>{t(`alerts.permission.${permission}`)}</Hint>
      {permission === 'default' && (
        <SmallButton icon="notifications" label={t('alerts.allow')} onPress={() => tab.askToNotify().then(setPermission)} />
      )}
    </>
  );
}

export function AlertCards(): ReactElement {
  const { alertMemory } = useServices();
  const sendsMail = useRead('GET /health').data?.mail;
  return (
    <>
      <Card title={t('alerts.title')}>
        <NotificationSwitch name="newOrderAlert" />
        <NotificationSwitch name="newBookingAlert" />
        <SwitchRow
          label={t('alerts.keepScreenOn')}
          hint={t('alerts.keepScreenOnHint')}
          value={useStore(alertMemory, memory => memory.keepsScreenOn)}
          onChange={keepsScreenOn => alertMemory.setState({ keepsScreenOn })}
        />
        <Divider />
        <Hint>{t('alerts.volumeHint')}</Hint>
        <SmallButton icon="volume-up" label={t('alerts.testVolume')} onPress={chime} />
        {browserTab && <BrowserPermission tab={browserTab} />}
      </Card>
      <Card title={t('alerts.mail')}>
        <NotificationSwitch name="waitingOrdersMail" />
        <NotificationSwitch name="newOrderMail" />
        <NotificationSwitch name="buyerMail" />
        {sendsMail === false && <Notice tone="neutral" message={t('alerts.noMail')} />}
      </Card>
    </>
  );
}
