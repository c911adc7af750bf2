import { useEffect, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { Inspector } from './Inspector.js';

/** Wraps the app, and opens the Inspector on a three-finger touch or, in a browser, on F2. */
export function InspectorHost({ services, onOpenUrl, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeInspector = () => setIsOpen(false);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const handleKeyDown = (event) => event.key === 'F2' && setIsOpen(true);
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);

  function openUrl(url) {
    closeInspector();
    onOpenUrl(url);
  }

  return (
    <View
      style={styles.host}
      onTouchStart={(event) => event.nativeEvent.touches.length === 3 && setIsOpen(true)}
    >
      {children}
      {isOpen && (
        <Modal onRequestClose={closeInspector}>
          <Inspector services={services} onOpenUrl={openUrl} onClose={closeInspector} />
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
