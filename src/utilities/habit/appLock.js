const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeLabel(label) {
    return label.normalize('NFD').replace(COMBINING_MARKS, '').trim().toLowerCase();
}

/** Returns the apps whose label contains `query`, ignoring case, accents and surrounding spaces. */
export function searchApps(apps, query) {
    const normalizedQuery = normalizeLabel(query);
    return apps.filter(({ label }) => normalizeLabel(label).includes(normalizedQuery));
}

/** Returns 'off', 'no-apps', 'unlocked' or 'locked'. For display only: LockDecision.kt decides what is locked. */
export function getLockStatus({ enabled, lockedPackages, unlockedDate }, today) {
    if (!enabled) {
        return 'off';
    }
    if (lockedPackages.length === 0) {
        return 'no-apps';
    }
    return unlockedDate === today ? 'unlocked' : 'locked';
}
