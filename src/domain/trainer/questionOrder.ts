import { compareStrings } from '../compareStrings';
import type { LocalDate } from '../localDate';
import { type RandomSource, shuffleItems } from '../random';
import { isDue, type Schedule } from './leitner';

const MAX_NEW_PERCENT = 30;

export interface QuestionOrderInput<Id> {
  /** The species, families or genera in scope. */
  ids: readonly Id[];
  progressById: ReadonlyMap<Id, Schedule>;
  today: LocalDate;
  length: number;
  random: RandomSource;
}

interface AskedItem<Id> {
  id: Id;
  progress: Schedule;
}

/**
 * Returns `length` ids: the due ones (oldest first), new ones up to 30% of the length, the lowest
 * boxes (least recently asked first), and then further new ones. An id repeats only when all `ids`
 * have been used, and twice in a row only if it is the only one.
 */
export function orderQuestions<Id>(input: QuestionOrderInput<Id>): Id[] {
  const { ids, progressById, today, length, random } = input;
  const newIds: Id[] = [];
  const dueItems: AskedItem<Id>[] = [];
  const waitingItems: AskedItem<Id>[] = [];
  // The shuffle also decides ties, so that no order can be memorised.
  for (const id of shuffleItems(ids, random)) {
    const progress = progressById.get(id);
    if (!progress) newIds.push(id);
    else (isDue(progress, today) ? dueItems : waitingItems).push({ id, progress });
  }

  const newLimit = Math.floor((length * MAX_NEW_PERCENT) / 100);
  const order = [...sortIds(dueItems, compareByDueDate), ...newIds.slice(0, newLimit)];
  if (order.length < length) {
    order.push(...sortIds(waitingItems, compareByBox), ...newIds.slice(newLimit));
  }
  while (order.length > 0 && order.length < length) {
    order.push(...shuffleWithDifferentFirst(ids, order[order.length - 1], random));
  }
  return order.slice(0, length);
}

function sortIds<Id>(items: AskedItem<Id>[], compare: (a: Schedule, b: Schedule) => number): Id[] {
  return items.sort((a, b) => compare(a.progress, b.progress)).map((item) => item.id);
}

function compareByDueDate(a: Schedule, b: Schedule): number {
  return compareStrings(a.dueAt, b.dueAt);
}

function compareByBox(a: Schedule, b: Schedule): number {
  return a.box - b.box || compareStrings(a.lastAskedAt, b.lastAskedAt);
}

function shuffleWithDifferentFirst<Id>(ids: readonly Id[], excludedId: Id, random: RandomSource) {
  const shuffledIds = shuffleItems(ids, random);
  return shuffledIds[0] === excludedId ? shuffledIds.reverse() : shuffledIds;
}
