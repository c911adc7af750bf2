import { BottomSheetBackdrop, BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { AppText } from '../controls/AppText.js';
import { IconButton } from '../controls/Button.js';
import { ListRow } from './ListRow.js';

function ModalContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop(backdropProps) {
  return <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A share button that opens a bottom sheet of `actions`, each `{ icon, label, description, onPress }`. */
export function ExportButton({ label = 'Export', title, actions, disabled }) {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const isOpenRef = useRef(false);

  function openSheet() {
    Keyboard.dismiss();
    isOpenRef.current = true;
    sheetRef.current.present();
  }

  /** Returns whether the sheet was open. */
  const closeSheet = useCallback(() => {
    const wasOpen = isOpenRef.current;
    isOpenRef.current = false;
    if (wasOpen) sheetRef.current?.dismiss();
    return wasOpen;
  }, []);

  useEffect(() => navigation.addListener('blur', closeSheet), [navigation, closeSheet]);

  return (
    <>
      <IconButton icon="share-outline" label={label} disabled={disabled} onPress={openSheet} />
      <BottomSheetModal
        ref={sheetRef}
        accessible={false}
        topInset={insets.top}
        containerComponent={ModalContainer}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: colors.card }}
        handleIndicatorStyle={{ backgroundColor: colors.fretboard }}
        onDismiss={() => (isOpenRef.current = false)}
      >
        <SheetContent title={title} actions={actions} closeSheet={closeSheet} />
      </BottomSheetModal>
    </>
  );
}

function SheetContent({ title, actions, closeSheet }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeSheet);
    return () => subscription.remove();
  }, [closeSheet]);

  // closeSheet returns false for a second tap during the closing animation.
  const runAction = (action) => closeSheet() && action.onPress();

  return (
    <BottomSheetView>
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={closeSheet} />
        </View>
        {actions.map((action) => (
          <ListRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  content: { ...COLUMN_STYLE, padding: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
});
