import { errorCodes, pick } from '@react-native-documents/picker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Image, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../src/components/Button';
import { ProductImage } from '../../src/components/ProductImage';
import { SelectField } from '../../src/components/SelectField';
import { Sheet } from '../../src/components/Sheet';
import { Stepper } from '../../src/components/Stepper';
import { SwipeRow } from '../../src/components/SwipeRow';
import { TextField } from '../../src/components/TextField';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { ToastProvider, useToast } from '../../src/context/ToastContext';
import { kit } from '../../src/locales/en/kit';
import { pickFile } from '../../src/utils/pickFile';

const i18n = createInstance();
void i18n.init({ lng: 'en', initAsync: false, resources: { en: { translation: { kit } } } });

const wrapper = ({ children }: { children: ReactNode }) => (
  <I18nextProvider i18n={i18n}>
    <ThemeProvider preference="light">
      <GestureHandlerRootView>
        <ToastProvider>{children}</ToastProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  </I18nextProvider>
);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.useFakeTimers());

describe('Stepper', () => {
  function stepper(props: Partial<ComponentProps<typeof Stepper>>) {
    const handlers = { onChange: jest.fn(), onRemove: jest.fn() };
    render(<Stepper label="Bolts" value={12} step={6} {...handlers} {...props} />, { wrapper });
    return { ...handlers, input: screen.getByLabelText('Bolts') };
  }

  it('steps from between two packs to the nearest whole pack', () => {
    const { onChange } = stepper({ value: 7 });
    press('Increase: Bolts');
    press('Decrease: Bolts');
    expect(onChange.mock.calls).toEqual([[12], [6]]);
  });

  it('offers removal at the bottom and stops at the top', () => {
    const { onChange, onRemove } = stepper({ value: 6, max: 10 });
    press('Increase: Bolts');
    press('Remove: Bolts');
    expect(onChange).not.toHaveBeenCalled();
    expect(onRemove).toHaveBeenCalledTimes(1);
  });

  it('reports a typed number once, when typing ends', () => {
    const { onChange, input } = stepper({});
    ['6', '60', '60.'].forEach(text => fireEvent.changeText(input, text));
    fireEvent(input, 'blur');
    expect(onChange.mock.calls).toEqual([[60]]);
  });

  it('keeps its value when the box is left empty', () => {
    const { onChange, onRemove, input } = stepper({});
    fireEvent.changeText(input, '');
    fireEvent(input, 'blur');
    expect(input).toHaveDisplayValue('12');
    expect([...onChange.mock.calls, ...onRemove.mock.calls]).toEqual([]);
  });

  it('reports each keystroke when live', () => {
    const { onChange, input } = stepper({ live: true });
    fireEvent.changeText(input, '7');
    expect(onChange).toHaveBeenCalledWith(7);
  });
});

it('ignores presses on a busy button', () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />, { wrapper });
  press('Save');
  expect(onPress).not.toHaveBeenCalled();
});

it('takes a double tap as one press, though another button has come under the finger', () => {
  const onPress = jest.fn();
  const tap = (label: string, timestamp: number, pageY = 700) => {
    render(<Button label={label} onPress={() => onPress(label)} />, { wrapper });
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 90, pageY, timestamp } });
  };
  tap('Reorder', 1000);
  tap('Place order', 1200);
  tap('Elsewhere', 1300, 100);
  tap('Later', 2000, 100);
  expect(onPress.mock.calls.flat()).toEqual(['Reorder', 'Elsewhere', 'Later']);
});

it('reveals a password on request', () => {
  render(<TextField label="Password" secureTextEntry />, { wrapper });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('shows a toast inside the open sheet, and keeps it when the sheet closes', () => {
  function Form({ open }: { open: boolean }) {
    const toast = useToast();
    return (
      <Sheet visible={open} title="Address" onClose={jest.fn()}>
        <Button label="Save" onPress={() => toast('Saved')} />
      </Sheet>
    );
  }
  render(<Form open />, { wrapper });
  press('Save');
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();

  screen.rerender(<Form open={false} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});

it('finds an option beyond the rows that a select shows', () => {
  const onChange = jest.fn();
  const options = Array.from({ length: 200 }, (_, at) => ({ value: `${at}`, label: `Bin ${at}` }));
  render(<SelectField label="Bin" options={options} value="" onChange={onChange} />, { wrapper });
  press('Bin: Choose…');
  fireEvent.changeText(screen.getByLabelText('Find'), 'bin 177');
  fireEvent.press(screen.getByRole('radio', { name: 'Bin 177' }));
  expect(onChange).toHaveBeenCalledWith('177');
  expect(screen.queryByLabelText('Find')).toBeNull();
});

it('offers a swipe action as a button', () => {
  const onPress = jest.fn();
  const actions = [{ label: 'Delete', icon: 'close' as const, onPress }];
  render(<SwipeRow actions={actions}>{buttons => buttons}</SwipeRow>, { wrapper });
  press('Delete');
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('drops a picture that fails to load, and tries the next one', () => {
  render(<ProductImage uri="https://shop.test/a.webp" />, { wrapper });
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  screen.rerender(<ProductImage uri="https://shop.test/b.webp" />);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe('https://shop.test/b.webp');
});

it('treats backing out of the file picker as no file, and other failures as errors', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: errorCodes.OPERATION_CANCELED });
  await expect(pickFile('csv')).resolves.toBeNull();
  jest.mocked(pick).mockRejectedValueOnce(new Error('No access'));
  await expect(pickFile('csv')).rejects.toThrow('No access');
});

it('offers only the kinds of image that the server reads, so no HEIC', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: errorCodes.OPERATION_CANCELED });
  await pickFile('image');
  expect(pick).toHaveBeenLastCalledWith({
    type: [
      'public.jpeg',
      'public.png',
      'org.webmproject.webp',
      'com.compuserve.gif',
      'public.avif',
    ],
  });
});
