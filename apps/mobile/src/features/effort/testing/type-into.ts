import { act, fireEvent, screen } from '@testing-library/react-native';

/** Replaces a field's text key by key, then pauses until errors show. */
export async function typeInto(label, text) {
  for (let keys = 1; keys <= text.length; keys++) {
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), text.slice(0, keys)),
    );
  }
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
