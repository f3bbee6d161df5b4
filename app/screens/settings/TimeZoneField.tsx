import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useNow } from '../../hooks/ui/useNow';
import { phoneTimeZone } from '../../utils/timeZones';

function ZoneList({ q, onPick }: { q: string; onPick: (zone: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AwaitRead read={useRead('GET /places/time-zones', { query: { q }, fresh: true })}>
      {({ items }) => (
        <>
          {items.length === 0 && <Copy color="muted">{t('settings.noTimeZone')}</Copy>}
          {items.map(({ name, country, cities }) => (
            <ListRow key={name} title={name} subtitle={`${country}: ${cities.join(', ')}`} onPress={() => onPick(name)} />
          ))}
        </>
      )}
    </AwaitRead>
  );
}

/** The store's time zone, in the form above it, chosen by a city or a country. */
export function TimeZoneField(): ReactElement {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController<{ timeZone: string }>({ name: 'timeZone' });
  const [q, setQ] = useState('');
  const [saved, phones] = [useShop().timeZone, phoneTimeZone()];
  const now = new Date(useNow());
  const clockIn = (timeZone: string): string => now.toLocaleTimeString(i18n.language, { timeZone, hour: 'numeric', minute: '2-digit' });
  const [before, after] = [clockIn(saved), clockIn(field.value)];
  const pick = (zone: string): void => {
    field.onChange(zone);
    setQ('');
  };

  return (
    <>
      <FieldFrame label={t('settings.timeZone')} hint={t('settings.timeZoneHint')} error={fieldState.error?.message}>
        <Copy>{field.value}</Copy>
        <SearchField key={field.value} label={t('settings.findTimeZone')} onSearch={setQ} />
      </FieldFrame>
      {q !== '' && <ZoneList q={q} onPick={pick} />}
      {phones !== field.value && (
        <Button compact kind="quiet" icon="schedule" label={t('settings.usePhoneZone', { zone: phones })} onPress={() => pick(phones)} />
      )}
      {before !== after && (
        <Notice tone="danger" icon="schedule" title={t('settings.timesMove')} message={t('settings.timesMoveHow', { before, after })} />
      )}
    </>
  );
}
