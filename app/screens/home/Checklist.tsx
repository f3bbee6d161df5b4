import { useNavigation } from '@react-navigation/native';
import type { StoreSummary } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { ProgressSteps } from '../../components/ProgressSteps';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { useShop } from '../../contexts/shop';
import type { TabProps } from '../../navigation/routes';
import { SPACE } from '../../utils/theme';

export function Checklist({ summary }: { summary: StoreSummary }): ReactElement {
  const { published } = useShop();
  const { navigate } = useNavigation<TabProps<'Home'>['navigation']>();
  const steps = [
    { name: 'publish', icon: 'storefront', done: published, opens: 'Settings' },
    { name: 'catalog', icon: 'inventory-2', done: summary.catalogSize > 0, opens: 'Catalog' },
    { name: 'sale', icon: 'point-of-sale', done: false, opens: 'Pos' },
  ] as const;
  const count = { done: steps.filter(step => step.done).length, all: steps.length };
  const donePill = <StatusPill tone="success" label={t('home.checklist.done')} />;

  return (
    <Card rows>
      <Stack style={styles.header}>
        <Heading>{t('home.checklist.title')}</Heading>
        <ProgressSteps {...count} label={t('home.checklist.progress', count)} />
      </Stack>
      {steps.map(({ name, icon, done, opens }) => {
        const title = t(`home.checklist.${name === 'publish' && done ? 'published' : name}`);
        if (done) return <ListRow key={name} icon="check" tone="success" title={title} trailing={donePill} />;
        return <ListRow key={name} icon={icon} title={title} subtitle={t(`home.checklist.${name}Hint`)} onPress={() => navigate(opens)} />;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACE.md } });
