import type { BarcodeSettings } from 'expo-camera';
import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';
import { openCamera, type CameraAccess } from '../services/device/openCamera';
import { RADIUS, themedStyles, usePalette } from '../utils/theme';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

// No QR codes: on a package they hold a web address, and would be read in place of the barcode beside them.
const RETAIL_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14'] };

interface Props {
  /** Called once, with a scanned or typed code. Close the sheet in it. */
  onCode: (code: string) => void;
  onClose: () => void;
}

export function ScannerSheet({ onCode, onClose }: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const [camera, setCamera] = useState<CameraAccess>();
  const form = useForm({ defaultValues: { code: '' } });
  // The camera reports a code on every frame that shows it.
  const reported = useRef(false);
  useEffect(() => void openCamera().then(setCamera), []);
  useEffect(() => void (camera?.problem && form.setFocus('code')), [camera, form]);

  const report = (code: string): void => {
    if (reported.current) return;
    reported.current = true;
    onCode(code.trim());
  };
  const submit = form.handleSubmit(({ code }) => report(code));

  return (
    <Sheet title={t('catalog.scanner.title')} onClose={onClose} footer={<Button label={t('catalog.scanner.use')} onPress={submit} />}>
      {camera?.problem ? (
        <Notice tone="warning" icon="no-photography" message={t(`catalog.scanner.${camera.problem}`)}>
          {camera.problem === 'denied' && Platform.OS !== 'web' && (
            <Button compact kind="secondary" label={t('catalog.openSettings')} onPress={() => void Linking.openSettings()} />
          )}
        </Notice>
      ) : (
        <View role="img" aria-label={t('catalog.scanner.aim')} style={styles.window}>
          {camera ? (
            <>
              <camera.View
                facing="back"
                barcodeScannerSettings={RETAIL_CODES}
                onBarcodeScanned={({ data }) => report(data)}
                onMountError={() => setCamera({ problem: 'unavailable' })}
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.aim} />
            </>
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </View>
      )}
      <TextField
        control={form.control}
        name="code"
        kind="code"
        autoCapitalize="none"
        label={t('catalog.scanner.type')}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  window: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.tones.neutral.tint,
  },
  aim: {
    width: '75%',
    height: 120,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: colors.onHeader,
    boxShadow: `0 0 0 999px ${colors.scrim}`,
  },
}));
