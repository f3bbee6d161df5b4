import { createContext, useCallback, useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { ReturnShield } from './TapShield';
import { ToastHost } from './ToastHost';

const FADE_MS = 400;

/** Adds a panel above the window's own. Null says that another window covers this one, and undefined removes the layer. */
type PlaceLayer = (id: string, panel: ReactElement | null | undefined) => void;

export const WindowBelow = createContext<PlaceLayer | null>(null);

export const useOpenWindows = create(() => 0);

let oneIsClosing = false;

/** iOS drops a window that is opened while another fades out, so one that replaces another waits for it. */
function useMayOpen(): boolean {
  const [mayOpen, setMayOpen] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    const timer = oneIsClosing ? setTimeout(() => setMayOpen(true), FADE_MS) : void setMayOpen(true);
    useOpenWindows.setState(count => count + 1);
    return () => {
      clearTimeout(timer);
      useOpenWindows.setState(count => count - 1);
      oneIsClosing = true;
      void Promise.resolve().then(() => (oneIsClosing = false));
    };
  }, []);
  return mayOpen;
}

export function WindowLayer({ place, panel }: { place: PlaceLayer; panel: ReactElement | null }): null {
  const id = useId();
  useLayoutEffect(() => () => place(id, undefined), [place, id]);
  useLayoutEffect(() => void (Platform.OS === 'ios' && Keyboard.dismiss()), []);
  useLayoutEffect(() => place(id, panel), [place, id, panel]);
  return null;
}

export function OverlayWindow({ label, onClose, children }: { label: string; onClose: () => void; children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Record<string, ReactElement | null | undefined>>({});
  const place = useCallback<PlaceLayer>((id, panel) => setLayers(before => ({ ...before, [id]: panel })), []);
  const panels = [['own', children] as const, ...Object.entries(layers).filter(([, panel]) => panel)];
  return (
    <Modal
      visible={useMayOpen()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && Object.values(layers).includes(null)}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <WindowBelow value={place}>
        {panels.map(([id, panel], index) => (
          <View key={id} aria-hidden={index < panels.length - 1} style={StyleSheet.absoluteFill}>
            {panel}
          </View>
        ))}
      </WindowBelow>
      <ReturnShield isInFront={Object.values(layers).every(layer => layer === undefined)} />
      <ToastHost />
    </Modal>
  );
}
