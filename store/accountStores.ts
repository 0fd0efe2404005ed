import type { AccountScope } from './accountScope';
import { createAppLockStore } from './appLock';
import { createCalendarEntryStore } from './calendarEntries';
import { evictCasesOnStart } from './caseEviction';
import { createCaseStore } from './cases';
import { createComposerStore } from './chat/composer';
import { createChatHistoryStore } from './chat/history';
import { createOutboxStore } from './chat/outbox';
import { createDateConfirmationStore } from './dateConfirmations';
import { createDocumentStore } from './documents';
import { createDraftStore } from './drafts/store';
import { createFilingStore } from './filing';
import { createFilingOverviewStore } from './filingOverviews';
import { createFirmCaseStore } from './firmCases';
import { createHandoverStore } from './handover';
import { createPoolStore } from './pool';
import { createReminderStore } from './reminders';

/** Creates the stores that hold one account's data. Add each such store here. */
export function createAccountStores(scope: AccountScope) {
  const cases = createCaseStore(scope);
  const chatHistory = createChatHistoryStore(scope, cases);
  const composer = createComposerStore(scope, cases);
  const documents = createDocumentStore(scope, cases);
  const outbox = createOutboxStore(scope, { cases, chatHistory, composer, documents });
  evictCasesOnStart(scope, { cases, composer, outbox });
  const drafts = createDraftStore(scope, cases);

  return {
    scope,
    appLock: createAppLockStore(scope),
    cases,
    dateConfirmations: createDateConfirmationStore(scope, cases),
    chatHistory,
    composer,
    documents,
    outbox,
    drafts,
    calendarEntries: createCalendarEntryStore(scope, cases, drafts),
    filing: createFilingStore(scope, cases),
    filingOverviews: createFilingOverviewStore(scope, cases),
    reminders: createReminderStore(scope, cases, drafts),
    handover: createHandoverStore(scope, cases),
    pool: createPoolStore(scope),
    firmCases: createFirmCaseStore(scope),
  };
}

export type AccountStores = ReturnType<typeof createAccountStores>;
