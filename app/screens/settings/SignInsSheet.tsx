import type { SignIn } from '@storefront/core/contract/accounts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import type { SettingProps } from './FormSheet';

function DeviceRow({ system, browser, current, signedInAt, lastUsedAt }: SignIn): ReactElement {
  const { dateTime } = useFormats();
  const name = system && t(browser ? 'account.signIns.browser' : 'account.signIns.app', { browser: browser ?? '', system });
  const times = [
    t('account.signIns.since', { when: dateTime(signedInAt) }),
    !current && t('account.signIns.lastUsed', { when: dateTime(lastUsedAt) }),
  ];
  return (
    <ListRow
      testID="sign-in"
      icon={browser ? 'language' : 'smartphone'}
      tone={current ? 'success' : 'neutral'}
      title={name || t('account.signIns.unknown')}
      subtitle={times.filter(Boolean).join('\n')}
    >
      {current && <StatusPill tone="success" label={t('account.signIns.current')} />}
    </ListRow>
  );
}

export function SignInsSheet(sheet: SettingProps): ReactElement {
  const read = useRead('GET /account/sign-ins', { fresh: true });
  const end = useWrite('POST /auth/sign-out-others', { refresh: ['/sign-ins'], says: t('account.signIns.ended') });
  const count = read.data?.items.filter(({ current }) => !current).length ?? 0;
  return (
    <Sheet
      {...sheet}
      footer={count > 0 && <Button kind="danger" label={t('account.signIns.end', { count })} progress={end} onPress={() => end.run()} />}
    >
      <AwaitRead read={read}>
        {({ items }) => (
          <>
            <Card rows>
              {items.map(signIn => (
                <DeviceRow key={signIn.id} {...signIn} />
              ))}
            </Card>
            <Hint>{t(count > 0 ? 'account.signIns.warning' : 'account.signIns.onlyThis')}</Hint>
          </>
        )}
      </AwaitRead>
    </Sheet>
  );
}
