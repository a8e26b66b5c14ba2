// Stand-ins for views whose own mocks leave out behaviour that the app relies on.
import { createElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, ScrollView } from 'react-native';

/** Like the real one, it reports on iOS alone that it has gone. */
export function Modal({ visible, onDismiss, children, ...props }) {
  const wasVisible = useRef(false);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? createElement('Modal', { visible, ...props }, children) : null;
}

function BottomSheetModal({ ref, onDismiss, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss() {
      setOpen(false);
      onDismiss?.();
    },
  }));
  return open ? children : null;
}

export const bottomSheet = {
  BottomSheetModal,
  BottomSheetModalProvider: ({ children }) => children,
  BottomSheetScrollView: (props) => <ScrollView {...props} />,
};

const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
export const listLayout = {
  measureParentSize: box(844),
  measureFirstChildLayout: box(844),
  measureItemLayout: box(100),
};
