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
    {
      icon: 'storefront',
      done: published,
      title: t(published ? 'home.checklist.published' : 'home.checklist.publish'),
      hint: t('home.checklist.publishedHint'),
      open: () => navigate('Settings'),
    },
    {
      icon: 'inventory-2',
      done: summary.catalogSize > 0,
      title: t('home.checklist.catalog'),
      hint: t('home.checklist.catalogHint'),
      open: () => navigate('Catalog'),
    },
    {
      icon: 'point-of-sale',
      done: false,
      title: t('home.checklist.sale'),
      hint: t('home.checklist.saleHint'),
      open: () => navigate('Pos'),
    },
  ] as const;
  const count = { done: steps.filter(step => step.done).length, all: steps.length };

  return (
    <Card rows>
      <Stack style={styles.header}>
        <Heading>{t('home.checklist.title')}</Heading>
        <ProgressSteps {...count} label={t('home.checklist.progress', count)} />
      </Stack>
      {steps.map(({ icon, done, title, hint, open }) =>
        done ? (
          <ListRow
            key={icon}
            icon="check"
            tone="success"
            title={title}
            trailing={<StatusPill tone="success" label={t('home.checklist.done')} />}
          />
        ) : (
          <ListRow key={icon} icon={icon} title={title} subtitle={hint} onPress={open} />
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACE.md } });
