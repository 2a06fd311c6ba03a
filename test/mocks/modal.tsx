import { Component, createElement } from 'react';
import { type ModalProps, Platform } from 'react-native';

class Modal extends Component<ModalProps> {
  componentDidUpdate(previousProps: ModalProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible)
      this.props.onDismiss?.();
  }

  render() {
    return this.props.visible === false ? null : createElement('Modal', this.props);
  }
}

/** Unlike React Native's mock, this one calls onDismiss on iOS. */
export const modalMock = { __esModule: true, default: Modal };
