import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormCard } from '../../components/Card';
import { Copy, Heading } from '../../components/Copy';
import { IconSquare } from '../../components/IconSquare';
import { Notice } from '../../components/Notice';
import { HeaderlessScreen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { CodeStep, EmailStep, LinkStep } from './SignInSteps';
import { useSignIn } from './useSignIn';
import { SPACE } from '../../utils/theme';

const STEPS = { email: EmailStep, code: CodeStep };

export default function SignInScreen(): ReactElement {
  const flow = useSignIn();
  const Step = STEPS[flow.step];
  return (
    <HeaderlessScreen>
      <Stack gap="lg" style={styles.column}>
        <Stack style={styles.brand}>
          <IconSquare icon="storefront" size={72} />
          <Heading center variant="figure">
            {t('common.appName')}
          </Heading>
          <Copy center color="muted">
            {t('account.tagline')}
          </Copy>
        </Stack>
        <FormCard>
          {!!flow.notice && <Notice tone="warning" message={flow.notice} />}
          {flow.link ? <LinkStep key={flow.link.code} flow={flow} link={flow.link} /> : <Step flow={flow} />}
        </FormCard>
      </Stack>
    </HeaderlessScreen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', marginVertical: 'auto', paddingBottom: SPACE.xxl },
  brand: { alignItems: 'center' },
});
