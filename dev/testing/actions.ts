/** User actions that also wait for the promises which they start, such as form validation. */
import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  // The handler's own promise is not awaited: it can wait for the user's next action.
  await act(async () => void fireEvent.press(control));
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
