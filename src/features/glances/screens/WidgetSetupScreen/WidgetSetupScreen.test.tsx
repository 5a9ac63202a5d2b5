import { WidgetSetupApp } from '@core/WidgetSetupApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocument } from '../../../../../test/glances/glanceHelpers';
import { startTestPhone } from '../../../../../test/support/testPhone';

const NAMES = ['Attic', 'Den', 'Kitchen', 'Office', 'Studio'];

let phone;
let onClose;

beforeEach(async () => {
  onClose = jest.fn();
  phone = await startTestPhone({ platform: 'android' });
  for (const name of NAMES) await phone.followNewShare(name);
});

function renderSetup(size) {
  render(<WidgetSetupApp runtime={phone.runtime} widgetId="7" size={size} onClose={onClose} />);
}

function toggleSwitches(names) {
  for (const name of names) fireEvent.press(screen.getByRole('switch', { name }));
}

const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const listCheckedNames = () =>
  NAMES.filter(name => screen.queryByRole('switch', { name, checked: true }));

test('Save publishes the choice and closes the screen', async () => {
  renderSetup('medium');
  toggleSwitches(['Den', 'Office']);
  await pressButton('Save');

  const followIds = ['Den', 'Office'].map(phone.getFollowId);
  expect(getDocument(phone).widgetConfigs).toEqual([{ widgetId: '7', size: 'medium', followIds }]);
  expect(onClose).toHaveBeenCalledWith('ok');
});

test('Back discards the choice', async () => {
  renderSetup('medium');
  toggleSwitches(['Den']);
  await pressButton('Back');

  expect(phone.runtime.glances.getWidgetFollowIds('7')).toEqual([]);
  expect(onClose).toHaveBeenCalledWith('cancel');
});

test("a small widget's second choice replaces its first", () => {
  renderSetup('small');
  toggleSwitches(['Den', 'Office']);
  expect(listCheckedNames()).toEqual(['Office']);
});

test("a medium widget's fifth choice is refused with the reason", () => {
  renderSetup('medium');
  toggleSwitches(NAMES);

  expect(listCheckedNames()).toEqual(NAMES.slice(0, 4));
  expect(screen.getByText(/This widget shows up to 4 people/)).toBeOnTheScreen();
});

test('a removed person does not count against the limit of a stored choice', async () => {
  const followIds = NAMES.slice(0, 4).map(phone.getFollowId);
  await phone.runtime.glances.saveWidgetConfig({ widgetId: '7', size: 'medium', followIds });
  phone.runtime.follows.removeFollow(followIds[0]);
  await phone.restartApp();

  renderSetup('medium');
  toggleSwitches(['Studio']);
  expect(listCheckedNames()).toEqual(NAMES.slice(1));
});
