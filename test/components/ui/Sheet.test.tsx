import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createAppServices, pressAndroidBack } from '@/test/support/renderApp';

// Jest performs no layout, so BottomSheet never animates. Tests call its callbacks instead.
let mockBottomSheetProps;
jest.mock('@gorhom/bottom-sheet', () => {
  const library = jest.requireActual('@gorhom/bottom-sheet');
  function BottomSheetSpy(props) {
    mockBottomSheetProps = props;
    return <library.default {...props} />;
  }
  return { ...library, __esModule: true, default: BottomSheetSpy };
});

function renderInHost(element) {
  return render(
    <GestureHandlerRootView>
      <ServicesContext value={createAppServices()}>
        <OverlayHost>{element}</OverlayHost>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
}

async function renderSheet(props = {}) {
  const onClose = jest.fn();
  await renderInHost(
    <Sheet title="Room" onClose={onClose} {...props}>
      <TextField label="Name" />
    </Sheet>,
  );
  return onClose;
}

it('moves screen reader focus to its title when it has opened', async () => {
  await renderSheet();

  await act(() => mockBottomSheetProps.onChange(0));

  const [[element, eventType]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls;
  expect([element['props'].children, eventType]).toEqual(['Room', 'focus']);
});

describe('when BottomSheet reports that it has closed', () => {
  it('calls onClose once', async () => {
    const onClose = await renderSheet();

    await act(() => mockBottomSheetProps.onChange(-1));
    await act(() => mockBottomSheetProps.onClose());

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not discard unsaved changes', async () => {
    const onClose = await renderSheet({ hasUnsavedChanges: true });

    await act(() => mockBottomSheetProps.onClose());

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('with a focused input 400 pt below the top of the content', () => {
  function emitKeyboardEvent(eventName) {
    const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
    return act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  }

  function resizeScrollView() {
    const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
    return fireEvent(scrollView, 'layout');
  }

  beforeEach(async () => {
    const input: any = { measureLayout: (_ancestor, onSuccess) => onSuccess(16, 400, 358, 50) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    await renderSheet();
    await emitKeyboardEvent('keyboardDidHide');
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  });

  it('scrolls to its label when the keyboard appears', async () => {
    await emitKeyboardEvent('keyboardDidShow');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 356 });
  });

  it('scrolls again when the sheet has shrunk to clear the keyboard', async () => {
    await emitKeyboardEvent('keyboardDidShow');

    await resizeScrollView();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(2);
  });

  it('does not scroll without a keyboard', async () => {
    await resizeScrollView();

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe('nested sheets', () => {
  async function renderNestedSheets() {
    const onClose = jest.fn();
    await renderInHost(
      <Sheet title="Outer" onClose={() => onClose('Outer')}>
        <Sheet title="Inner" onClose={() => onClose('Inner')}>
          <TextField label="Name" />
        </Sheet>
      </Sheet>,
    );
    return onClose;
  }

  it('close only the topmost on Android Back', async () => {
    const onClose = await renderNestedSheets();

    await pressAndroidBack();

    expect(onClose.mock.calls).toEqual([['Inner']]);
  });

  it('expose only the topmost to screen readers', async () => {
    await renderNestedSheets();

    expect(screen.getByRole('heading')).toHaveTextContent('Inner');
  });
});
