/** Presses the controls of a rendered screen. */
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** The menu opens only once its field is measured, which the preset's mock never does. */
export function openDropdown(name: RegExp): void {
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementationOnce(onMeasure => onMeasure(0, 0, 350, 52));
  pressButton(name);
}
