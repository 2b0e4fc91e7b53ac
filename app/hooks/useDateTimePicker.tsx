import {type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDevice} from '../context/RuntimeContext';
import type {DateTimePickerProps} from '../device/systemServices';

interface DateTimePickerHandle {
  /** Resolves to null when the owner cancels. */
  pickDateTime: (options: Omit<DateTimePickerProps, 'onClose'>) => Promise<number | null>;
  /** Render this anywhere in the screen or sheet. */
  pickerElement: ReactNode;
}

export function useDateTimePicker(): DateTimePickerHandle {
  const {DateTimePicker} = useDevice();
  const [props, setProps] = useState<DateTimePickerProps | null>(null);
  return {
    pickDateTime: options =>
      new Promise(resolve => {
        Keyboard.dismiss();
        setProps({
          ...options,
          onClose(value) {
            setProps(null);
            resolve(value);
          },
        });
      }),
    pickerElement: props && <DateTimePicker key={props.mode} {...props} />,
  };
}
