import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackHandler } from '@/hooks/useBackHandler';

interface OverlayProps {
  label: string;
  /** Called for Android Back and the VoiceOver escape gesture while this overlay is topmost. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Keyed by overlayId, in insertion order from the bottom overlay to the top one. */
type OverlayStack = Map<string, OverlayProps>;
type SetOverlayStack = Dispatch<SetStateAction<OverlayStack>>;

const SetOverlayStackContext = createContext<SetOverlayStack | null>(null);

/** Renders overlays above children. Screen readers reach only the topmost layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [stack, setStack] = useState<OverlayStack>(new Map());
  return (
    <SetOverlayStackContext value={setStack}>
      <View aria-hidden={stack.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...stack].map(([overlayId, overlay], overlayIndex) => (
        <View
          key={overlayId}
          role="dialog"
          aria-label={overlay.label}
          aria-hidden={overlayIndex < stack.size - 1}
          collapsable={false}
          onAccessibilityEscape={overlay.onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {overlay.children}
        </View>
      ))}
    </SetOverlayStackContext>
  );
}

/** A modal, full-window layer. children receive only the contexts above OverlayHost. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): null {
  const overlayId = useId();
  const setStack = use(SetOverlayStackContext);
  if (!setStack) throw new Error('Overlay requires an OverlayHost ancestor');

  // Layout effects update the host before the next event is dispatched. With passive effects, a
  // queued tap could reach stale children, such as the Save button of a sheet that has closed.
  useLayoutEffect(() => {
    setStack((stack) => new Map(stack).set(overlayId, { label, onRequestClose, children }));
  }, [setStack, overlayId, label, onRequestClose, children]);
  useLayoutEffect(() => {
    return () => setStack((stack) => new Map([...stack].filter(([id]) => id !== overlayId)));
  }, [setStack, overlayId]);

  useBackHandler(true, onRequestClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
