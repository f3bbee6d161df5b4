import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { headerEnds } from '../../services/toasts';
import { SPACE } from '../../utils/theme';
import { useOutOfReach } from './useOutOfReach';

/** Replaces the screen's usual title, once there is another. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}

interface HeaderButton {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row} {...useOutOfReach()}>
      {children}
    </View>
  );
}

/** The screen whose buttons `headerEnds` counts. */
let owner: object | undefined;

/** Puts icon buttons at the right of the screen's header. The list may be written inline. */
export function useHeaderButtons(buttons: HeaderButton[]): void {
  const navigation = useNavigation();
  const latest = useRef(buttons);
  const looks = buttons.map(({ icon, label }) => icon + label).join();

  const end = buttons.length;
  useFocusEffect(
    useCallback(() => {
      owner = latest;
      headerEnds.setState({ end });
      // The next screen may hear of its focus before this one hears of its blur.
      return () => void (owner === latest && headerEnds.setState({ end: 0 }));
    }, [end])
  );
  useLayoutEffect(() => void (latest.current = buttons));
  useLayoutEffect(() => {
    const headerRight = (): ReactElement => (
      <ButtonRow>
        {latest.current.map(({ icon, label }, index) => (
          <IconButton key={icon} icon={icon} label={label} color="onHeader" onPress={() => latest.current[index]?.onPress()} />
        ))}
      </ButtonRow>
    );
    // A new option redraws the whole navigator, so the screen's own content is drawn first.
    startTransition(() => navigation.setOptions({ headerRight }));
  }, [navigation, looks]);
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginEnd: SPACE.xs } });
