import type { BarcodeSettings } from 'expo-camera';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';
import { openCamera, type CameraAccess } from '../services/device/openCamera';
import { CENTRED, RADIUS, themedStyles, usePalette } from '../utils/theme';
import { SmallButton } from './Button';
import { Notice } from './Notice';

// No QR codes: on a package they hold a web address, and would be read in place of the barcode beside them.
const BARCODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14'] };
/** The camera reports a code on every frame that shows it. It is a new scan only once it has been out of view this long. */
const OUT_OF_VIEW_MS = 2000;
/** A code that comes this soon after a scan is on the same label. */
const SAME_LABEL_MS = 700;

interface Props {
  onCode: (code: string) => void;
  /** Codes that are passed over, as if the camera had not seen them. */
  ignores?: (code: string) => boolean;
  onUnavailable?: () => void;
  height?: number;
}

/** The camera's view, which reads barcodes for as long as it is shown, or else why it cannot. */
export function ScannerWindow({ onCode, ignores, onUnavailable, height = 240 }: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const [camera, setCamera] = useState<CameraAccess>();
  const seenAt = useRef(new Map<string, number>());
  const scannedAt = useRef(0);
  // On the web, the camera keeps calling the listener that it started with.
  const report = useRef(onCode);
  useLayoutEffect(() => void (report.current = onCode));
  const reportProblem = useEffectEvent(() => onUnavailable?.());
  useEffect(() => void openCamera().then(setCamera), []);
  useEffect(() => void (camera?.problem && reportProblem()), [camera]);

  function see({ data: code }: { data: string }): void {
    const now = Date.now();
    const isNew = now - (seenAt.current.get(code) ?? 0) > OUT_OF_VIEW_MS && now - scannedAt.current > SAME_LABEL_MS;
    seenAt.current.set(code, now);
    if (!isNew || ignores?.(code)) return;
    scannedAt.current = now;
    report.current(code.trim());
  }

  if (camera?.problem) {
    return (
      <Notice tone="warning" icon="no-photography" message={t(`catalog.scanner.${camera.problem}`)}>
        {camera.problem === 'denied' && Platform.OS !== 'web' && (
          <SmallButton label={t('catalog.openSettings')} onPress={() => void Linking.openSettings()} />
        )}
      </Notice>
    );
  }
  return (
    <View role="img" aria-label={t('catalog.scanner.aim')} style={[styles.window, { height }]}>
      {camera ? (
        <>
          <camera.View
            facing="back"
            barcodeScannerSettings={BARCODES}
            onBarcodeScanned={see}
            onMountError={() => setCamera({ problem: 'unavailable' })}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.aim} />
        </>
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  window: { ...CENTRED, overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colors.tones.neutral.tint },
  aim: {
    width: '75%',
    height: '50%',
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: colors.onHeader,
    boxShadow: `0 0 0 999px ${colors.scrim}`,
  },
}));
