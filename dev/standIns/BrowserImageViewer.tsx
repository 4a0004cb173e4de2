import { Image } from 'expo-image';
import { Modal, StyleSheet, View } from 'react-native';
import type { ImageViewerProps } from '~/platform/nativeViews';

/** Shows one image without gestures: the phone's viewer has no web build. */
export function BrowserImageViewer(props: ImageViewerProps) {
  const { uris, initialIndex, Header, Footer, onClose } = props;
  return (
    <Modal aria-label="Image" onRequestClose={onClose}>
      <View style={styles.viewer}>
        <Image
          source={uris[initialIndex]}
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <Header imageIndex={initialIndex} />
        <Footer imageIndex={initialIndex} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'space-between', backgroundColor: 'black' },
});
