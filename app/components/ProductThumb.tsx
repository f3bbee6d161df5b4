import { photoIdIn, photoPath } from '@storefront/core/rules/text/photoPaths';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../contexts/services';
import { CENTRED, RADIUS, SIZE, themedStyles } from '../utils/theme';
import { Copy } from './Copy';

interface Props {
  name: string;
  /** A photo's address or path. */
  photo?: string | null;
  /** Replaces the usual square, as for a wide tile. */
  style?: StyleProp<ViewStyle>;
}

/** A small photo over the name's first letter, which shows while there is no photo or no signal. */
export function ProductThumb({ name, photo, style }: Props): ReactElement {
  const styles = useStyles();
  const { url } = useServices().server.getState();
  const id = photo && photoIdIn(photo);
  return (
    <View aria-hidden style={[styles.frame, style ?? styles.square]}>
      <Copy variant="title" color="info" allowFontScaling={false}>
        {[...name.trim()][0]?.toUpperCase()}
      </Copy>
      {/* The phone may know the server by another address than the one that the server gives. */}
      {!!id && (
        <Image source={`${url}${photoPath(id)}?size=small`} recyclingKey={id} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { ...CENTRED, overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.tones.info.tint },
  square: { width: SIZE.control, height: SIZE.control },
}));
