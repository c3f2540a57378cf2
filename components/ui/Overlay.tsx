import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

interface OverlayStack {
  /** From the bottom overlay to the top one. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Renders overlays above children, which are hidden from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

function useOverlayStack(): OverlayStack {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error('Overlay requires an OverlayHost ancestor');
  return stack;
}

interface OverlayProps {
  label: string;
  /** Called for Android Back and the VoiceOver escape gesture while this overlay is topmost. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal, full-window layer. children receive only the contexts above OverlayHost. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useOverlayStack();
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    // BackHandler calls the most recently added listener first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    };
  }, [overlayId, setOverlayIds]);

  return (
    <Portal name={overlayId}>
      <View
        key={overlayId}
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
