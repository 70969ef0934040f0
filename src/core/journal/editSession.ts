import type { Entry, EntryContent } from '../../models/Entry';
import type { TextRun } from '../../models/RichText';
import { SECOND_MS, type Timestamp } from '../../models/Time';
import { type ErrorCode, getErrorCode } from '../errors';
import type { CancelTimer } from '../platform/Clock';
import type { Dependencies } from '../platform/Dependencies';
import type { TimeService } from '../time/timeService';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import { createObservableState, type Observable } from '../util/observable';
import { createTaskQueue } from '../util/taskQueue';
import { assertContentLimits, getContent, isContentEmpty } from './entryContent';
import { createLockedError, isEntryEditable } from './entryLock';
import type { EntryService } from './entryService';

const AUTOSAVE_INTERVAL_MS = 2 * SECOND_MS;

export interface EditSessionState {
  /** The draft, or the last version that this session loaded or saved. */
  entry: Entry;
  /** What is on screen, saved or not. */
  content: EntryContent;
  hasUnsavedChanges: boolean;
  /** Why the last save failed. The session retries until one succeeds. */
  saveErrorCode: ErrorCode | null;
  isLocked: boolean;
}

/** One visit to the Composer. Edits throw when the lock or a limit refuses them. */
export interface EditSession extends Observable<EditSessionState> {
  /** Records a keystroke for the next autosave. */
  setBody(bodyRich: TextRun[]): void;
  /**
   * Changes the content and saves at once. A capture passes the time at which it began as
   * `startedAt`, and is then accepted after the lock. A failed save does not reject: the content
   * stays in the session, which reports the failure and retries.
   */
  applyEdit(edit: (content: EntryContent) => EntryContent, startedAt?: Timestamp): Promise<void>;
  /** Resolves whether the save succeeded. */
  save(): Promise<boolean>;
  /** Saves, or deletes an open entry that was emptied. Resolves whether that succeeded. */
  finish(): Promise<boolean>;
  /** Follows the lock and the app's lifecycle. Stopping makes one last attempt to save. */
  start(): Unsubscribe;
}

interface EditSessionServices {
  entries: EntryService;
  time: TimeService;
  dependencies: Pick<Dependencies, 'clock' | 'appLifecycle'>;
}

export function createEditSession(
  { entries, time, dependencies: { clock, appLifecycle } }: EditSessionServices,
  initialEntry: Entry,
): EditSession {
  const { getValue, updateState, subscribe } = createObservableState<EditSessionState>({
    entry: initialEntry,
    content: getContent(initialEntry),
    hasUnsavedChanges: false,
    saveErrorCode: null,
    isLocked: !isEntryEditable(initialEntry, time.getNow()),
  });
  const { runTask } = createTaskQueue();
  let lastEditStartedAt = time.getNow();
  let cancelAutosave: CancelTimer | null = null;
  let isStopped = false;

  function scheduleAutosave(): void {
    if (!isStopped) cancelAutosave ??= clock.startTimer(save, AUTOSAVE_INTERVAL_MS);
  }

  function stopAutosave(): void {
    cancelAutosave?.();
    cancelAutosave = null;
  }

  function checkLock(): void {
    const { entry, isLocked } = getValue();
    if (isLocked || isEntryEditable(entry, time.getNow())) return;
    updateState({ isLocked: true });
    finish();
  }

  function changeContent(content: EntryContent, startedAt: Timestamp): void {
    checkLock();
    const { entry } = getValue();
    // A final save returns the entry as locked, which says nothing about an earlier `startedAt`.
    const wasEditable = isEntryEditable({ ...entry, state: initialEntry.state }, startedAt);
    if (!wasEditable) throw createLockedError(entry, startedAt);
    assertContentLimits(content);
    lastEditStartedAt = startedAt;
    updateState({ content, hasUnsavedChanges: true });
  }

  async function writeContent(shouldDeleteEmptyEntry: boolean): Promise<void> {
    const { entry, content, hasUnsavedChanges } = getValue();
    if (!hasUnsavedChanges) return;
    if (!isContentEmpty(content)) {
      const savedEntry = await entries.saveContent(entry, content, lastEditStartedAt);
      updateState({ entry: savedEntry, hasUnsavedChanges: getValue().content !== content });
    } else if (shouldDeleteEmptyEntry && entry.state === 'open') {
      // Until then the stored text stays, so that a crash after select-all and delete loses none.
      const deletedEntry = await entries.deleteEmptiedEntry(entry, lastEditStartedAt);
      updateState({ entry: deletedEntry, hasUnsavedChanges: getValue().content !== content });
    }
  }

  function runSave(shouldDeleteEmptyEntry: boolean): Promise<boolean> {
    stopAutosave();
    return runTask(async () => {
      try {
        await writeContent(shouldDeleteEmptyEntry);
        updateState({ saveErrorCode: null });
        return true;
      } catch (error) {
        updateState({ saveErrorCode: getErrorCode(error) });
        scheduleAutosave();
        return false;
      }
    });
  }

  function save(): Promise<boolean> {
    return runSave(getValue().isLocked);
  }

  function finish(): Promise<boolean> {
    return runSave(true);
  }

  return {
    getValue,
    subscribe,
    setBody(bodyRich) {
      changeContent({ ...getValue().content, bodyRich }, time.getNow());
      scheduleAutosave();
    },
    async applyEdit(edit, startedAt = time.getNow()) {
      changeContent(edit(getValue().content), startedAt);
      await save();
    },
    save,
    finish,
    start() {
      isStopped = false;
      return combineSubscriptions(
        time.subscribe(checkLock),
        appLifecycle.subscribe((state) => {
          if (state !== 'active') save();
        }),
        () => {
          isStopped = true;
          save();
        },
      );
    },
  };
}
