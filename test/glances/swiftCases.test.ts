import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { HOUR, MINUTE, SECOND } from '../support/testClock';
import { getDocument, getFrame, getWallTime } from './glanceHelpers';
import { SCENARIOS, START_TIME_MS } from './swiftScenarios';

const CASES_PATH = path.join(
  __dirname,
  '../../ios/GlanceKit/Tests/GlanceKitTests/generatedCases.json',
);

const formatRelayTime = offsetMs => new Date(START_TIME_MS + offsetMs).toISOString();

/** The name, the document, and the fields to replace in the relay's status of "Kitchen". */
const REFRESH_CASES = [
  ['a higher seq wins', 'free', { status: 'video', seq: 2 }],
  ['a lower seq is ignored', 'free', { status: 'video', seq: 0 }],
  ['a seq above 32 bits wins', 'free', { status: 'audio', seq: START_TIME_MS }],
  ['an equal seq with a later time renews', 'free', { now: formatRelayTime(1) }],
  ['an equal seq with an earlier time is ignored', 'free', { now: formatRelayTime(-1) }],
  ['a timeout on the relay keeps its seq', 'free', { status: 'offline' }],
  ['a call moves a person up, in name order', 'everyStatus', { status: 'video', seq: 2 }],
  ['going offline moves a person down', 'everyStatus', { status: 'offline', seq: 2 }],
  ['the missed change replaces an outdated status', 'outdated', { status: 'video', seq: 2 }],
  ['a new report ends a timeout', 'timedOut', { status: 'free', seq: 2 }],
  ['the device clock is 10 minutes ahead', 'clockAhead', {}],
  ['the device clock is 10 minutes behind', 'clockBehind', {}],
];

/** The name, the document, the capacity, and the names of the chosen people. */
const TIMELINE_CASES = [
  ['the busiest person', 'everyStatus', 1, []],
  ['the four busiest people', 'everyStatus', 4, []],
  ['everyone', 'everyStatus', 8, []],
  ['two chosen people', 'everyStatus', 4, ['Attic', 'Room 9']],
  ['a chosen person who stopped sharing', 'everyStatus', 1, ['Garage']],
  ['a chosen person who was removed', 'everyStatus', 1, ['Cellar']],
  ['an outdated status', 'outdated', 1, []],
  ['a clock that is behind', 'clockBehind', 1, []],
  ['nobody', 'empty', 4, []],
];

async function createRefreshCase([name, documentName, statusChanges]) {
  const phone = await SCENARIOS[documentName]();
  await phone.clock.advance(MINUTE);

  const { fetchStatuses } = phone.relay;
  let exchange;
  phone.relay.fetchStatuses = async request => {
    const result = await fetchStatuses(request);
    const status = result.value.statuses.find(({ shareId }) => shareId === 'share-id-1');
    Object.assign(status, statusChanges);
    exchange = { expectedRequest: request, responseJson: JSON.stringify(result.value) };
    return result;
  };
  await phone.controls.runBackgroundFetch();

  const expectedPeople = getDocument(phone).people;
  return { name, documentName, requestTimeMs: getWallTime(phone), ...exchange, expectedPeople };
}

function summarizeFrame({ grid, age, prompt, url }) {
  const summarizeItem = ({ sentence, label, lamp }) =>
    [sentence, label, lamp.variant, lamp.inlineSymbol].join('|');
  return { grid: grid.map(row => row.map(summarizeItem)), ...age, prompt, url };
}

/** Finds each change by sampling every second, independently of how Swift lists deadlines. */
async function createTimelineCase([name, documentName, capacity, chosenNames]) {
  const phone = await SCENARIOS[documentName]();
  const followIds = chosenNames.map(
    chosenName => phone.getPerson(chosenName)?.followId ?? 'removed',
  );
  const selection = { followIds, capacity };

  const expectedFrames = [];
  let previousSummary;
  for (let elapsedMs = 0; elapsedMs <= HOUR; elapsedMs += SECOND) {
    const summary = summarizeFrame(getFrame(phone, { ...selection, elapsedMs }));
    if (isDeepStrictEqual(summary, previousSummary)) continue;
    expectedFrames.push({ timeMs: getWallTime(phone) + elapsedMs, ...summary });
    previousSummary = summary;
  }
  return { name, documentName, selection, expectedFrames };
}

async function createCases() {
  const documentJsonByName = {};
  for (const [name, startPhone] of Object.entries(SCENARIOS)) {
    documentJsonByName[name] = JSON.stringify(getDocument(await startPhone()));
  }
  return {
    documentJsonByName,
    tokensBySecretKey: Object.fromEntries((await SCENARIOS.everyStatus()).storedSecrets),
    refreshCases: await Promise.all(REFRESH_CASES.map(createRefreshCase)),
    timelineCases: await Promise.all(TIMELINE_CASES.map(createTimelineCase)),
  };
}

test("GlanceKit's cases match the TypeScript (`npm run glance-cases` updates them)", async () => {
  const cases = await createCases();
  if (process.env.UPDATE_GLANCE_CASES)
    writeFileSync(CASES_PATH, `${JSON.stringify(cases, null, 2)}\n`);

  expect(JSON.parse(readFileSync(CASES_PATH, 'utf8'))).toEqual(cases);
});
