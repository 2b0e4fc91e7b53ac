import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal as NativeModal, Platform, View} from 'react-native';
import Modal from 'react-native-modal';
import {type SheetHandle, useSheet} from '../../../app/hooks/useSheet';

// The preset's mock never calls `onDismiss`, so each test controls the dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

/** Closes an open sheet, and returns once its modal is hidden. */
async function hideSheet(afterClose: () => void) {
  let sheet: SheetHandle;
  function TestSheet() {
    sheet = useSheet('open');
    return (
      <Modal isVisible={sheet.state === 'open'} {...sheet.modalCallbacks}>
        <View />
      </Modal>
    );
  }
  jest.useFakeTimers();
  render(<TestSheet />);
  act(() => sheet.close(afterClose));
  while (screen.UNSAFE_getByType(NativeModal).props.visible) {
    await act(() => jest.advanceTimersByTimeAsync(400));
  }
}

test('afterClose waits for the native dismissal only on iOS', async () => {
  const afterClose = jest.fn();

  await hideSheet(afterClose);

  expect(afterClose).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('afterClose has run once when the modal is dismissed', async () => {
  const afterClose = jest.fn();
  await hideSheet(afterClose);

  fireEvent(screen.UNSAFE_getByType(NativeModal), 'dismiss');

  expect(afterClose).toHaveBeenCalledTimes(1);
});
