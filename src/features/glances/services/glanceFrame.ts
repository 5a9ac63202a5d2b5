import type {
  GlanceDocument,
  GlancePerson,
  GlanceSnapshot,
  LampStyle,
  TextTemplate,
} from '@shared/device/glanceDocument';

export interface GlanceSelection {
  /** Empty selects the busiest people. */
  followIds: string[];
  capacity: number;
}

export interface GlanceItem {
  person: GlancePerson;
  label: string;
  lamp: LampStyle;
  /** The name and status for a screen reader. */
  sentence: string;
}

/** The age of the oldest status in a frame. */
export interface GlanceAge {
  receivedAtMs: number;
  isStale: boolean;
}

/** What one surface shows at one time. GlanceFrame.swift derives the same. */
export interface GlanceFrame {
  items: GlanceItem[];
  /** `items` in the rows of a medium or large widget. Unused rows are empty. */
  grid: GlanceItem[][];
  age: GlanceAge | null;
  /** Shown when `items` is empty. */
  prompt: string;
  url: string;
}

function selectPeople(
  { people }: GlanceDocument,
  { followIds, capacity }: GlanceSelection,
): GlancePerson[] {
  // A removed choice is not replaced, because another person's lamp would be mistaken for theirs.
  return people
    .filter(person => followIds.length === 0 || followIds.includes(person.followId))
    .slice(0, capacity);
}

export function listSnapshots(people: GlancePerson[]): GlanceSnapshot[] {
  return people.flatMap(person => person.snapshot ?? []);
}

function createItem({ styles }: GlanceDocument, person: GlancePerson, timeMs: number): GlanceItem {
  const { label, confirmed, unconfirmed } = styles[person.status];
  const lamp = person.snapshot && timeMs < person.snapshot.unlitAtMs ? confirmed : unconfirmed;
  return { person, label, lamp, sentence: `${person.name}, ${lamp.spokenLabel}` };
}

/** Uses two columns only if one is not enough, so that names have room. */
function arrangeGrid(items: GlanceItem[], capacity: number): GlanceItem[][] {
  const rowCount = Math.ceil(capacity / 2);
  const columnCount = items.length > rowCount ? 2 : 1;
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function createAge(snapshots: GlanceSnapshot[], timeMs: number): GlanceAge | null {
  if (snapshots.length === 0) return null;
  return {
    receivedAtMs: Math.min(...snapshots.map(snapshot => snapshot.receivedAtMs)),
    isStale: snapshots.some(snapshot => timeMs >= snapshot.staleAtMs),
  };
}

export function createFrame(
  document: GlanceDocument,
  selection: GlanceSelection,
  timeMs: number,
): GlanceFrame {
  const { labels, links } = document;
  const hasPeople = document.people.length > 0;
  const people = selectPeople(document, selection);
  const items = people.map(person => createItem(document, person, timeMs));
  const personUrl = selection.capacity === 1 ? people[0]?.url : undefined;
  return {
    items,
    grid: arrangeGrid(items, selection.capacity),
    age: createAge(listSnapshots(people), timeMs),
    prompt: hasPeople ? labels.choosePerson : labels.addPerson,
    url: hasPeople ? (personUrl ?? links.home) : links.addPerson,
  };
}

export function fillTemplate({ prefix, suffix }: TextTemplate, value: string): string {
  return prefix + value + suffix;
}
