/** Keyed by the result of getLockStatus. */
export const LOCK_STATUS_LABELS = {
    off: 'Off',
    'no-apps': 'On, with no apps chosen yet',
    locked: 'Locked until you finish a page',
    unlocked: 'Unlocked until midnight',
};
