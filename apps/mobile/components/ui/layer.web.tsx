import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { LayerProps } from './layer';

export { Fragment as LayerHost } from 'react';

export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
