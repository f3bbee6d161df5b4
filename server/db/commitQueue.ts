import { setImmediate as giveWay } from 'node:timers/promises';
import { startSlice } from '../timeSlices';
import type { Db } from './database';

/** PostgreSQL slows down past 64 savepoints in a transaction. */
const MOST_WRITES_PER_COMMIT = 60;

interface Write {
  work: (db: Db) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

type Answer = () => void;
type RunStatement = (statement: string) => Promise<unknown>;

/** Opens a transaction, and commits it unless `work` throws. */
export type Transact = <T>(work: (db: Db, run: RunStatement) => Promise<T>) => Promise<T>;
export type QueuedWrite = <T>(work: (db: Db) => Promise<T>) => Promise<T>;

/** What a write leaves for the later ones of its commit. It is saved once, after the last of them. */
export interface CommitNote {
  save(): Promise<void>;
}

const notes = new WeakMap<Db, Map<string, CommitNote | undefined>>();

export const noteOfCommit = (db: Db, name: string): CommitNote | undefined => notes.get(db)?.get(name);

/** Replaces the note of that name. If the write then fails, the earlier note holds again. */
export const leaveNote = (db: Db, name: string, note: CommitNote | undefined): void =>
  void notes.set(db, new Map(notes.get(db)).set(name, note));

async function attempt(db: Db, { work, resolve }: Write): Promise<Answer> {
  const result = await work(db);
  return () => resolve(result);
}

async function attemptInSavepoint(db: Db, run: RunStatement, write: Write): Promise<Answer> {
  const earlierNotes = notes.get(db);
  await run('savepoint write');
  try {
    const answer = await attempt(db, write);
    await run('release write');
    return answer;
  } catch (error) {
    notes.set(db, new Map(earlierNotes));
    // A full disk or a lost connection undoes the whole transaction, and with it the earlier writes.
    await run('rollback to write').catch(() => Promise.reject(error));
    await run('release write');
    return () => write.reject(error);
  }
}

interface QueueOptions {
  /** A commit takes no further write after this long. */
  turnMs?: number;
  onEmpty?: () => void;
}

/** Runs writes one after another. Those that wait together share one commit, and so its wait for the disk. */
export function commitQueue(transact: Transact, { turnMs, onEmpty }: QueueOptions = {}): QueuedWrite {
  const waiting: Write[] = [];
  let isDraining = false;

  async function attemptAll(db: Db, run: RunStatement, batch: Write[]): Promise<Answer[]> {
    // A savepoint keeps a copy of each changed page in memory, which for an upgrade is the whole database.
    if (batch.length === 1) return Promise.all(batch.map(write => attempt(db, write)));
    const isSliceOver = startSlice(turnMs);
    const answers = [];
    for (const write of batch) {
      answers.push(await attemptInSavepoint(db, run, write));
      if (isSliceOver()) waiting.unshift(...batch.splice(answers.length));
    }
    return answers;
  }

  /** Lets in the requests that have arrived, for as long as they bring more writes. A lone write waits for no timer. */
  async function gather(): Promise<void> {
    const isSliceOver = startSlice();
    let before;
    do {
      before = waiting.length;
      await giveWay();
    } while (waiting.length > before && !isSliceOver());
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (waiting.length > 0) {
      await gather();
      const batch = waiting.splice(0, MOST_WRITES_PER_COMMIT);
      await transact(async (db, run) => {
        const answers = await attemptAll(db, run, batch);
        for (const note of notes.get(db)?.values() ?? []) await note?.save();
        return answers;
      }).then(
        answers => answers.forEach(answer => answer()),
        (error: unknown) => batch.forEach(write => write.reject(error))
      );
    }
    isDraining = false;
    onEmpty?.();
  }

  return <T>(work: (db: Db) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      waiting.push({ work, resolve: resolve as Write['resolve'], reject });
      if (!isDraining) void drain();
    });
}
