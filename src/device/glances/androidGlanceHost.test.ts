import { AppRegistry, NativeModules, Platform } from 'react-native';
import { getDocument, startPublishedPhone } from '../../../test/glances/glanceHelpers';
import { MINUTE, SECOND } from '../../../test/support/testClock';

const WIDGET_INFO = { widgetName: 'MediumWidget', widgetId: 7, width: 320, height: 180 };

const nativeWidgets = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
const alarm = {
  hasExactAlarms: jest.fn(),
  scheduleRedraw: jest.fn(),
  cancelRedraw: jest.fn(),
  consumeClockChange: jest.fn(),
};

// The library selects its native module while it loads.
jest.replaceProperty(Platform, 'OS', 'android');
Object.assign(NativeModules, { AndroidWidget: nativeWidgets, DoorlightWidgetAlarm: alarm });
const { androidGlanceHost } = jest.requireActual('./androidGlanceHost');

const listProps = node => [node.props, ...node.children.flatMap(listProps)];

function placeWidgets(widgets) {
  nativeWidgets.getWidgetInfo.mockImplementation(async name =>
    widgets.filter(widget => widget.widgetName === name),
  );
}

async function publishFreeStatus() {
  const { phone, clock } = await startPublishedPhone();
  const dateSpy = jest.spyOn(Date, 'now').mockImplementation(clock.getWallTime);
  await androidGlanceHost.publishDocument(getDocument(phone)).finally(() => dateSpy.mockRestore());
}

beforeEach(() => {
  for (const mock of Object.values({ ...nativeWidgets, ...alarm })) mock.mockReset();
  placeWidgets([WIDGET_INFO]);
});

describe.each(['SmallWidget', 'MediumWidget', 'LargeWidget'])('%s', widgetName => {
  let trees;

  beforeEach(async () => {
    placeWidgets([{ ...WIDGET_INFO, widgetName }]);
    await publishFreeStatus();
    [trees] = nativeWidgets.drawWidgetById.mock.lastCall;
  });

  test.each([
    ['light', '#06703F'],
    ['dark', '#3DE58F'],
  ])('has a %s tree with the status in %s', (scheme, color) => {
    const expected = expect.objectContaining({ text: 'Not on a call', color });
    expect(listProps(trees[scheme])).toContainEqual(expected);
  });

  test('labels both touch targets', () => {
    expect(listProps(trees.light).filter(props => props.clickAction)).toMatchObject([
      {
        clickAction: 'OPEN_URI',
        accessibilityLabel: 'Kitchen, Not on a call. 12:00 · < 5 min ago',
      },
      { clickAction: 'REFRESH', accessibilityLabel: 'Refresh' },
    ]);
  });
});

test.each([
  [true, 5 * MINUTE],
  [false, 171_428],
])('with hasExactAlarms %s, the redraw is due in %i ms', async (hasExactAlarms, delayMs) => {
  alarm.hasExactAlarms.mockResolvedValue(hasExactAlarms);
  await publishFreeStatus();
  expect(alarm.scheduleRedraw).toHaveBeenLastCalledWith(delayMs);
});

test('no alarm remains when no widget is placed', async () => {
  placeWidgets([]);
  await publishFreeStatus();
  expect(alarm.cancelRedraw).toHaveBeenCalled();
});

test('an interrupted publication leaves an alarm that repeats it', async () => {
  nativeWidgets.getWidgetInfo.mockRejectedValue(new Error('Interrupted.'));
  await expect(publishFreeStatus()).rejects.toThrow('Interrupted.');
  expect(alarm.scheduleRedraw).toHaveBeenLastCalledWith(15 * SECOND);
});

test.each([
  [{ widgetAction: 'WIDGET_ADDED' }, false, { type: 'refresh' }],
  [{ widgetAction: 'WIDGET_CLICK', clickAction: 'REFRESH' }, false, { type: 'refresh' }],
  [{ widgetAction: 'WIDGET_RESIZED' }, false, { type: 'redraw' }],
  [{ widgetAction: 'WIDGET_UPDATE' }, false, { type: 'redraw' }],
  [{ widgetAction: 'WIDGET_UPDATE' }, true, { type: 'clockChange' }],
  [{ widgetAction: 'WIDGET_DELETED' }, true, { type: 'delete', widgetId: '7' }],
])('the task %j (clock changed: %s) raises %j', async (task, hasClockChanged, expected) => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const handler = jest.fn();
  alarm.consumeClockChange.mockResolvedValue(hasClockChanged);
  androidGlanceHost.registerEventHandler(handler);

  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  await provideTask()({ ...WIDGET_INFO, ...task });
  expect(handler).toHaveBeenCalledWith(expected);
});
