import { DoorlightApp } from '@core/DoorlightApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { TestPhone } from './testPhone';

/** Renders the whole app. Each returned action also settles the promises that it starts. */
export async function renderApp(phone: TestPhone) {
  async function runAction(action: () => unknown) {
    await act(async () => {
      await action();
      await phone.clock.advance();
    });
    await act(() => phone.clock.advance());
  }

  render(<DoorlightApp runtime={phone.runtime} />);
  await runAction(() => {});

  return {
    runAction,
    advanceTime: (durationMs: number) => runAction(() => phone.clock.advance(durationMs)),
    pressButton: (name: string | RegExp) =>
      runAction(() => fireEvent.press(screen.getByRole('button', { name }))),
    toggleSwitch: (name: string | RegExp) =>
      runAction(() => fireEvent.press(screen.getByRole('switch', { name }))),
    enterText: (label: string, text: string) =>
      runAction(() => fireEvent.changeText(screen.getByLabelText(label), text)),
  };
}
