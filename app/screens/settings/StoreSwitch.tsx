import type { InputOf } from '@storefront/core/contract/endpoints';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { SmallButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';

interface Props extends Pick<ComponentProps<typeof SwitchRow>, 'label' | 'hint' | 'value'> {
  edit: (value: boolean) => InputOf<'PATCH /stores/:id'>;
}

/** A setting that is saved as soon as it is switched. It moves when the server has answered. */
export function StoreSwitch({ edit, ...row }: Props): ReactElement {
  const save = useStoreEdit();
  return (
    <>
      <SwitchRow {...row} busy={save.busy} onChange={value => save.run({ body: edit(value) })} />
      {save.stalled && (
        <Notice tone="warning" message={t('common.slow')}>
          <SmallButton label={t('common.retry')} onPress={save.retry} />
        </Notice>
      )}
    </>
  );
}
