import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

interface StoredImageProps {
  mediaId: string;
  style: StyleProp<ViewStyle>;
}

/** Decorative. Shows an icon if the file is missing. */
export function StoredImage({ mediaId, style }: StoredImageProps): ReactNode {
  const { mediaStore } = useRuntime().device;
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    mediaStore.get(mediaId).then(setUri, () => setUri(null));
  }, [mediaStore, mediaId]);

  return (
    <Column align="center" justify="center" style={style}>
      {/* Android would otherwise downsample a local file to the view's size, which blurs a zoom. */}
      {uri ? <Image source={{ uri }} resizeMethod="scale" style={StyleSheet.absoluteFill} /> : null}
      {uri === null && <Icon name="image-outline" size={32} color="quiet" />}
    </Column>
  );
}
