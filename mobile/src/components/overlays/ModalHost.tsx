import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../context/useRequiredContext';
import { spacing } from '../../theme';
import { ToastHost } from './ToastHost';

export interface ModalLayerProps {
  /** Android's Back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** By layer id, lowest layer first. */
type Layers = ReadonlyMap<string, ModalLayerProps>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(
  null,
);

/** The height that an overlay's panel leaves free for a toast with Retry, or 0. */
export const RetryToastHeightContext = createContext(0);

/**
 * Draws all of a screen's sheets and dialogs in one native modal. iOS presents no modal
 * beside another or during another's dismissal, so one must stay mounted when they change.
 */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<Layers>(new Map());
  const [retryToastHeight, setRetryToastHeight] = useState(0);
  const topLayer = [...layers.values()].pop();
  return (
    <SetLayersContext value={setLayers}>
      <RetryToastHeightContext value={retryToastHeight}>
        {children}
      </RetryToastHeightContext>
      {topLayer && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={[
            'portrait',
            'portrait-upside-down',
            'landscape',
          ]}
          onRequestClose={() => topLayer.onRequestClose()}
        >
          {[...layers].map(([layerId, layer]) => (
            <View
              key={layerId}
              aria-hidden={layer !== topLayer}
              style={StyleSheet.absoluteFill}
            >
              {layer.children}
            </View>
          ))}
          <ToastHost
            topOffset={spacing.sm}
            onRetryToastHeightChange={setRetryToastHeight}
          />
        </Modal>
      )}
    </SetLayersContext>
  );
}

/** A portal to the screen's `ModalHost`, whose contexts `children` read. The layer that mounted last is on top. */
export function ModalLayer(props: ModalLayerProps): null {
  const layerId = useId();
  const setLayers = useRequiredContext(SetLayersContext, 'ModalHost');

  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(layerId, props));
  }, [layerId, props, setLayers]);

  useLayoutEffect(
    () => () =>
      setLayers(
        layers => new Map([...layers].filter(([id]) => id !== layerId)),
      ),
    [layerId, setLayers],
  );

  return null;
}
