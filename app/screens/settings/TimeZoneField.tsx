import { nameOnDevice, zonedFormat } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AwaitRead } from '../../components/AwaitRead';
import { EmptyState } from '../../components/EmptyState';
import { PickerBox } from '../../components/FieldBox';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormScroll } from '../../components/FormScroll';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SearchStrip } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useNow } from '../../hooks/ui/useClock';
import { deviceLanguage } from '../../services/device/deviceLanguage';
import { phoneTimeZone, zoneLabel } from '../../utils/timeZones';

interface Picking {
  /** The time that it is now in a zone. */
  clockIn: (zone: string) => string;
  onPick: (zone: string) => void;
}

function ZoneSheet({ clockIn, onPick, onClose }: Picking & { onClose: () => void }): ReactElement {
  const [q, setQ] = useState('');
  const found = useRead('GET /places/time-zones', { query: { q }, enabled: q !== '', fresh: true });
  const row = (zone: string, subtitle: string): ReactElement => (
    <ListRow key={zone} title={zoneLabel(zone)} subtitle={subtitle} trailing={clockIn(zone)} onPress={() => onPick(zone)} />
  );
  return (
    <Sheet title={t('settings.timeZone')} scroll={false} onClose={onClose}>
      <SearchStrip autoFocus label={t('settings.findTimeZone')} onSearch={setQ} />
      <FormScroll>
        {q === '' ? (
          row(phoneTimeZone(), t('settings.phoneZone'))
        ) : (
          <AwaitRead read={found}>
            {({ items }) => (
              <>
                {items.length === 0 && (
                  <EmptyState icon="search-off" title={t('common.noMatches', { search: q })} message={t('settings.noTimeZone')} />
                )}
                {items.map(({ name, country, cities }) => row(name, cities.length > 0 ? `${country}: ${cities.join(', ')}` : country))}
              </>
            )}
          </AwaitRead>
        )}
      </FormScroll>
    </Sheet>
  );
}

/** The store's time zone, in the form above it, chosen by a city or a country. */
export function TimeZoneField(): ReactElement {
  const { field, fieldState } = useController<{ timeZone: string }>({ name: 'timeZone' });
  const [isChoosing, setIsChoosing] = useState(false);
  const now = new Date(useNow());
  const clockIn = (timeZone: string): string => zonedFormat(deviceLanguage(), { timeZone, hour: 'numeric', minute: '2-digit' }).format(now);
  const [before, after] = [clockIn(useShop().timeZone), clockIn(field.value)];
  const zone = zoneLabel(field.value);
  const open = (): void => setIsChoosing(true);
  const pick = (picked: string): void => {
    field.onChange(picked);
    setIsChoosing(false);
  };

  return (
    <>
      <FieldFrame label={t('settings.timeZone')} hint={t('settings.timeZoneHint')} error={fieldState.error?.message}>
        <PickerBox aria-label={t('settings.timeZoneIs', { zone })} text={zone} icon="search" invalid={fieldState.invalid} onPress={open} />
      </FieldFrame>
      {!nameOnDevice(field.value) && <Notice tone="warning" message={t('settings.unknownZone')} />}
      {before !== after && (
        <Notice
          revealed
          tone="warning"
          icon="schedule"
          title={t('settings.timesMove')}
          message={t('settings.timesMoveHow', { before, after })}
        />
      )}
      {isChoosing && <ZoneSheet clockIn={clockIn} onPick={pick} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
