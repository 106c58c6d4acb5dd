/** Presses the controls of a rendered screen. */
import { fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}
