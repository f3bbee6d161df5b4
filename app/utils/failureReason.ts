import { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { refusals } from '../locales/en/refusals';
import { Unreachable } from '../services/api/transport';
import { InDoubt } from '../services/api/writes';

const isTranslated = (code: string): code is keyof typeof refusals => Object.hasOwn(refusals, code);

/** Why a call failed, in the seller's words. */
export function failureReason(error: unknown): string {
  if (error instanceof InDoubt) return t('common.inDoubt');
  if (error instanceof Unreachable) return t('common.unreachable');
  if (!(error instanceof Refusal) || error.code === 'server_error') return t('common.wentWrong');
  return isTranslated(error.code) ? t(`refusals.${error.code}`) : error.message;
}
