import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

const ModalCountContext = createContext(0);
const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the open sheets and dialogs. They are plain views, so a toast can appear above them. */
export function ModalLayerProvider({ children }: PropsWithChildren) {
  const [modalCount, setModalCount] = useState(0);

  return (
    <SetModalCountContext value={setModalCount}>
      <ModalCountContext value={modalCount}>{children}</ModalCountContext>
    </SetModalCountContext>
  );
}

/** Hides `children` from screen readers while a sheet or dialog covers them. */
export function ModalBackground({ children }: PropsWithChildren) {
  const modalCount = useContext(ModalCountContext);

  return (
    <View style={styles.background} collapsable={false} aria-hidden={modalCount > 0}>
      {children}
    </View>
  );
}

/** While `isOpen`: hides the keyboard and the background, and routes Android back to `onClose`. */
export function useModalLayer(isOpen: boolean, onClose: () => void): void {
  const setModalCount = useRequiredContext(SetModalCountContext, 'ModalLayerProvider');
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setModalCount(modalCount => modalCount + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => {
      subscription.remove();
      setModalCount(modalCount => modalCount - 1);
    };
  }, [isOpen, setModalCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
