import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { registerWidgetSetupRoot } from './registerWidgetSetupRoot';

test("passes the activity's widget to the set-up root", () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const SetupRoot = jest.fn(() => null);
  registerWidgetSetupRoot(SetupRoot);

  const [, provideComponent] = registerComponent.mock.lastCall;
  const ActivityRoot = provideComponent();
  render(<ActivityRoot widgetInfo={{ widgetName: 'LargeWidget', widgetId: 7 }} />);

  const [props] = SetupRoot.mock.lastCall;
  expect(props).toEqual({ widgetId: '7', size: 'large', onClose: expect.any(Function) });
});
