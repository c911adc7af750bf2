import { Alert } from 'react-native';

export const dialogs = {
  /** Asks before a destructive action, and resolves to whether the user confirmed it. */
  confirmAction({ title, message, confirmLabel }) {
    return new Promise((resolve) => {
      const buttons = [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
  },
};
