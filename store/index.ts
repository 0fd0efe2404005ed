import { useStore } from 'zustand';

import type { Api } from '@/api/client';

import type { AccountStores } from './accountStores';
import type { AppLockState } from './appLock';
import type { CalendarEntryState } from './calendarEntries';
import type { CaseState } from './cases';
import type { ComposerState } from './chat/composer';
import type { ChatHistoryState } from './chat/history';
import type { OutboxState } from './chat/outbox';
import type { ConnectionState } from './connection';
import { useStores } from './context';
import type { DateConfirmationState } from './dateConfirmations';
import type { DocumentState } from './documents';
import type { DraftState } from './drafts/store';
import type { FilingState } from './filing';
import type { FilingOverviewState } from './filingOverviews';
import type { FirmCaseState } from './firmCases';
import type { HandoverState } from './handover';
import type { LegalState } from './legal';
import type { PoolState } from './pool';
import type { ReminderState } from './reminders';
import type { SessionState } from './session';
import type { SettingsState } from './settings';
import type { TodayState } from './today';

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useConnectionStore<Value>(selector: (state: ConnectionState) => Value): Value {
  return useStore(useStores().connection, selector);
}

export function useTodayStore<Value>(selector: (state: TodayState) => Value): Value {
  return useStore(useStores().today, selector);
}

export function useLegalStore<Value>(selector: (state: LegalState) => Value): Value {
  return useStore(useStores().legal, selector);
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useStores().session, selector);
}

export function useAccountStores(): AccountStores {
  return useSessionStore((state) => state.accountStores);
}

/** The current session's API, for files and for requests whose result no store keeps. */
export function useApi(): Api {
  return useAccountStores().scope.api;
}

export function useAppLockStore<Value>(selector: (state: AppLockState) => Value): Value {
  return useStore(useAccountStores().appLock, selector);
}

export function useCalendarEntryStore<Value>(
  selector: (state: CalendarEntryState) => Value,
): Value {
  return useStore(useAccountStores().calendarEntries, selector);
}

export function useDateConfirmationStore<Value>(
  selector: (state: DateConfirmationState) => Value,
): Value {
  return useStore(useAccountStores().dateConfirmations, selector);
}

export function useHandoverStore<Value>(selector: (state: HandoverState) => Value): Value {
  return useStore(useAccountStores().handover, selector);
}

export function useFilingStore<Value>(selector: (state: FilingState) => Value): Value {
  return useStore(useAccountStores().filing, selector);
}

export function useFilingOverviewStore<Value>(
  selector: (state: FilingOverviewState) => Value,
): Value {
  return useStore(useAccountStores().filingOverviews, selector);
}

export function useReminderStore<Value>(selector: (state: ReminderState) => Value): Value {
  return useStore(useAccountStores().reminders, selector);
}

export function usePoolStore<Value>(selector: (state: PoolState) => Value): Value {
  return useStore(useAccountStores().pool, selector);
}

export function useFirmCaseStore<Value>(selector: (state: FirmCaseState) => Value): Value {
  return useStore(useAccountStores().firmCases, selector);
}

export function useCaseStore<Value>(selector: (state: CaseState) => Value): Value {
  return useStore(useAccountStores().cases, selector);
}

export function useChatHistoryStore<Value>(selector: (state: ChatHistoryState) => Value): Value {
  return useStore(useAccountStores().chatHistory, selector);
}

export function useComposerStore<Value>(selector: (state: ComposerState) => Value): Value {
  return useStore(useAccountStores().composer, selector);
}

export function useOutboxStore<Value>(selector: (state: OutboxState) => Value): Value {
  return useStore(useAccountStores().outbox, selector);
}

export function useDocumentStore<Value>(selector: (state: DocumentState) => Value): Value {
  return useStore(useAccountStores().documents, selector);
}

export function useDraftStore<Value>(selector: (state: DraftState) => Value): Value {
  return useStore(useAccountStores().drafts, selector);
}
