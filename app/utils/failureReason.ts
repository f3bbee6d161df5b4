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
  if (isTranslated(error.code)) return t(`refusals.${error.code}`);
  // The message about a field starts with its name in the API, which means nothing to a seller.
  const [problem, ...others] = Object.values(error.details.fields ?? {});
  return problem && others.length === 0 ? problem : error.message;
}
