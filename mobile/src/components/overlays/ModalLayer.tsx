import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { ToastHost } from './ToastHost';

const LowerLayerContext = createContext<Ref<() => void>>(null);

export interface ModalLayerProps {
  onRequestClose: () => void;
  /** A sheet or dialog that opens above this one. */
  upperLayer?: ReactNode;
  children: ReactNode;
}

/**
 * Stacked layers share one native modal. iOS does not present a modal beside
 * another, and leaves the outer of two nested modals on screen when both close.
 */
export function ModalLayer({
  onRequestClose,
  upperLayer,
  children,
}: ModalLayerProps): ReactNode {
  const refFromLowerLayer = useContext(LowerLayerContext);
  const closeUpperLayerRef = useRef<() => void>(null);

  function closeTopLayer(): void {
    (closeUpperLayerRef.current ?? onRequestClose)();
  }
  useImperativeHandle(refFromLowerLayer, () => closeTopLayer);

  const layers = (
    <>
      <View aria-hidden={Boolean(upperLayer)} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      <LowerLayerContext value={closeUpperLayerRef}>
        {upperLayer}
      </LowerLayerContext>
    </>
  );
  if (refFromLowerLayer) {
    return layers;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={closeTopLayer}
    >
      {layers}
      <ToastHost />
    </Modal>
  );
}
