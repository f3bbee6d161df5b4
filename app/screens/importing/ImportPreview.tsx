import type { ImportReport } from '@storefront/core/contract/products';
import { amountFormatter } from '@storefront/core/rules/money/amounts';
import { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button, SmallButton } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Copy, Hint, Label } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { ProgressSteps } from '../../components/ProgressSteps';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { SwitchRow } from '../../components/SwitchRow';
import { deviceLanguage } from '../../services/device/deviceLanguage';
import { failureReason } from '../../utils/failureReason';
import type { Importing } from './useImport';

const TONES = { created: 'success', updated: 'info', unchanged: 'neutral', skipped: 'warning' } as const;
const PROBLEMS_AT_ONCE = 50;
const PROGRESS_STEPS = 20;

function Problems({ problems }: Pick<ImportReport, 'problems'>): ReactElement {
  const [shown, setShown] = useState(PROBLEMS_AT_ONCE);
  return (
    <Stack>
      <Copy bold role="heading" color="warning">
        {t('catalog.import.problems', { count: problems.length })}
      </Copy>
      {problems.slice(0, shown).map(({ row, message }, place) => (
        <Copy key={place} variant="small">
          <Label>{t('catalog.import.row', { row })}</Label>
          {` ${message}`}
        </Copy>
      ))}
      {shown < problems.length && <Button kind="quiet" label={t('common.showMore')} onPress={() => setShown(2 * shown)} />}
    </Stack>
  );
}

function FirstProducts({ preview, currency }: Pick<ImportReport, 'preview'> & { currency: string }): ReactElement[] {
  const money = amountFormatter(currency, deviceLanguage());
  return preview.map(({ row, name, price, category, stock, madeToOrder, active }) => {
    const supply = madeToOrder ? t('catalog.madeToOrder') : t('catalog.inStock', { count: stock });
    return (
      <Stack row key={row}>
        <Stack grow gap="none">
          <Copy>{name}</Copy>
          <Hint>{[category, supply, !active && t('catalog.filters.inactive')].filter(Boolean).join(' · ')}</Hint>
        </Stack>
        <Copy bold>{money(price)}</Copy>
      </Stack>
    );
  });
}

export function ImportPreview({ importing, currency }: { importing: Importing; currency: string }): ReactElement {
  const { fileName, preview, error, progress } = importing;
  const isTooLarge = error instanceof Refusal && error.code === 'too_large';
  return (
    <>
      <Copy color="muted">{preview || error ? fileName : t('catalog.import.reading', { name: fileName })}</Copy>
      {error && (
        <Notice tone="danger" message={isTooLarge ? t('catalog.import.tooLarge') : failureReason(error)}>
          {!preview && !(error instanceof Refusal) && <SmallButton label={t('common.retry')} onPress={importing.retry} />}
        </Notice>
      )}
      {preview && (
        <>
          <Stack row wrap>
            {(['created', 'updated', 'unchanged', 'skipped'] as const).map(outcome => {
              const count = preview[outcome];
              return (
                <StatusPill key={outcome} tone={count > 0 ? TONES[outcome] : 'neutral'} label={t(`catalog.import.${outcome}`, { count })} />
              );
            })}
          </Stack>
          {preview.counted > 0 && (
            <SwitchRow
              label={t('catalog.import.replaceStock')}
              hint={t('catalog.import.replaceStockHint', { count: preview.counted })}
              value={importing.replacesStock}
              busy={importing.isPreviewing}
              disabled={progress !== null}
              onChange={importing.setReplacesStock}
            />
          )}
          <FirstProducts preview={preview.preview} currency={currency} />
          {preview.problems.length > 0 && <Divider />}
          {preview.problems.length > 0 && <Problems problems={preview.problems} />}
        </>
      )}
    </>
  );
}

export function ImportButton({ importing, onPickFile }: { importing: Importing; onPickFile: () => void }): ReactElement {
  const { preview, progress, isPreviewing, replacesStock } = importing;
  if (progress !== null) {
    const label = t('catalog.import.progress', { percent: Math.floor(progress * 100) });
    return <ProgressSteps done={progress * PROGRESS_STEPS} all={PROGRESS_STEPS} label={label} />;
  }
  const count = preview ? preview.created + preview.updated || (replacesStock ? preview.counted : 0) : 0;
  if (count === 0 && !isPreviewing) return <Button kind="secondary" label={t('catalog.import.pickAnother')} onPress={onPickFile} />;
  return (
    <Button
      label={count > 0 ? t('catalog.import.start', { count }) : t('catalog.import.action')}
      busy={isPreviewing}
      onPress={importing.start}
    />
  );
}
