import type { ComponentType, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

type Props = {
  handleComponent?: ComponentType;
  footerComponent?: ComponentType;
  children: ReactNode;
};

function BottomSheet({ handleComponent: Handle, footerComponent: Footer, children }: Props) {
  return (
    <>
      {Handle && <Handle />}
      {children}
      {Footer && <Footer />}
    </>
  );
}

/** Unlike the library's mock, this one renders the handle and the footer. */
export const bottomSheetMock = {
  __esModule: true,
  default: BottomSheet,
  BottomSheetFooter: View,
  BottomSheetScrollView: ScrollView,
};
