import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { SPACE } from '../utils/theme';

interface HeaderButton {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Puts icon buttons at the right of the screen's header. The list may be written inline. */
export function useHeaderButtons(buttons: HeaderButton[]): void {
  const navigation = useNavigation();
  const latest = useRef(buttons);
  const looks = buttons.map(({ icon, label }) => icon + label).join();

  useLayoutEffect(() => void (latest.current = buttons));
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.row}>
          {latest.current.map(({ icon, label }, index) => (
            <IconButton key={icon} icon={icon} label={label} color="onHeader" onPress={() => latest.current[index]?.onPress()} />
          ))}
        </View>
      ),
    });
  }, [navigation, looks]);
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginEnd: SPACE.xs } });
