import { createAppLockStore } from './appLockStore';
import { createBackupStore } from './backup/backupStore';
import { createBooksStore } from './booksStore';
import { createDailySettingsStore } from './dailySettingsStore';
import { createDamageNoticeStore } from './damageNoticeStore';
import { createEntitlementStore } from './entitlementStore';
import { createMessageQueueStore } from './messageQueueStore';
import { createPagesStore } from './pagesStore';
import { createPaletteStore } from './paletteStore';
import { createPrintSettingsStore } from './printSettingsStore';
import { createQuizAttemptStore } from './quizAttemptStore';
import { createReminderStore } from './reminderStore';
import { createStreakStore } from './streakStore';
import { createSupportDraftStore, createSupportThreadStore } from './support/supportStores';
import { createTrialPageStore } from './trialPageStore';

/** `context` is `{ services, uid }`. */
export function createUserStores(context) {
    const stores = {
        appLock: createAppLockStore(context),
        books: createBooksStore(context),
        dailySettings: createDailySettingsStore(context),
        damageNotice: createDamageNoticeStore(context),
        entitlement: createEntitlementStore(context),
        messageQueue: createMessageQueueStore(context),
        pages: createPagesStore(context),
        palette: createPaletteStore(context),
        printSettings: createPrintSettingsStore(context),
        quizAttempt: createQuizAttemptStore(context),
        reminder: createReminderStore(context),
        streak: createStreakStore(context),
        supportDraft: createSupportDraftStore(context),
        supportThread: createSupportThreadStore(context),
        trialPage: createTrialPageStore(context),
    };
    return { ...stores, backup: createBackupStore(context, stores) };
}
