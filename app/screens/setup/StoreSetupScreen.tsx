import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Copy, Heading } from '../../components/Copy';
import { EmptyState } from '../../components/EmptyState';
import { ProgressSteps } from '../../components/ProgressSteps';
import { HeaderlessScreen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TapPause } from '../../components/TapShield';
import { useUnloadWarning } from '../../hooks/forms/useLeaveGuard';
import { AddressFields, FirstItemFields, ProfileFields } from './SetupFields';
import { SETUP_STEPS, useStoreSetup } from './useStoreSetup';
import { useRead } from '../../hooks/data/useRead';
import { SPACE } from '../../utils/theme';
import { AccountButtons } from '../account/AccountButtons';
import { ImportButton, ImportPreview } from '../importing/ImportPreview';

export default function StoreSetupScreen(): ReactElement {
  const { form, step, locator, progress, back, next, skip, importing, pickFile } = useStoreSetup();
  const { data: account, retry } = useRead('GET /account');
  const name = SETUP_STEPS[step] ?? 'profile';

  useUnloadWarning(form.formState.isDirty);
  useEffect(() => {
    if (step === 0 || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (back(), true));
    return () => subscription.remove();
  }, [step, back]);

  if (account?.mayOpenStore === false && !account.storeId) {
    return (
      <HeaderlessScreen>
        <EmptyState icon="storefront" title={t('setup.closedTitle')} message={t('setup.closed', { email: account.email })} />
        <Button kind="secondary" label={t('setup.checkAgain')} onPress={retry} />
        <AccountButtons />
      </HeaderlessScreen>
    );
  }

  if (importing) {
    const buttons = (
      <Stack row>
        {importing.progress === null && <Button kind="secondary" label={t('common.back')} onPress={back} />}
        <Stack grow>
          <ImportButton importing={importing} onPickFile={pickFile} />
        </Stack>
      </Stack>
    );
    return (
      <HeaderlessScreen footer={buttons}>
        <Card title={t('catalog.import.action')} style={styles.card}>
          <ImportPreview importing={importing} currency={form.getValues('currency')} />
        </Card>
      </HeaderlessScreen>
    );
  }

  const footer = (
    <TapPause after={step}>
      <Stack row>
        {step > 0 && <Button kind="secondary" label={t('common.back')} disabled={progress.busy} onPress={back} />}
        <Button grow label={t(name === 'item' ? 'setup.finish' : 'common.next')} progress={progress} onPress={next} />
      </Stack>
    </TapPause>
  );

  return (
    <HeaderlessScreen footer={footer}>
      <ProgressSteps done={step + 1} all={SETUP_STEPS.length} label={t('setup.step', { step: step + 1, all: SETUP_STEPS.length })} />
      <Stack gap="xs">
        <Heading variant="figure">{t(`setup.${name}Title`)}</Heading>
        <Copy color="muted">{t(`setup.${name}Intro`)}</Copy>
      </Stack>
      <Card style={styles.card}>
        <FormProvider {...form}>
          {name === 'profile' && <ProfileFields />}
          {name === 'address' && <AddressFields locator={locator} />}
          {name === 'item' && <FirstItemFields />}
        </FormProvider>
      </Card>
      {name === 'profile' && <AccountButtons />}
      {name === 'item' && (
        <Button kind="secondary" icon="upload-file" label={t('catalog.import.action')} disabled={progress.busy} onPress={pickFile} />
      )}
      {name === 'item' && <Button kind="quiet" label={t('setup.skip')} disabled={progress.busy} onPress={skip} />}
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
