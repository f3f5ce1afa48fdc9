.thread {
    display: flex;
    flex-direction: column;

    header {
        display: flex;
        align-items: center;
        gap: 12px;
        padding: 8px 20px;
        border-bottom: 1px solid var(--border);
        background: var(--surface);
    }

    h2 {
        flex: 1;
        font-size: 1rem;
    }

    form {
        display: grid;
        grid-template-columns: 1fr auto;
        align-items: center;
        gap: 8px;
        padding: 16px 20px;
        border-top: 1px solid var(--border);
        background: var(--surface);
    }

    form > :is(p, textarea) {
        grid-column: 1 / -1;
    }

    textarea {
        resize: vertical;
    }
}

#resolve-thread {
    padding: 0 20px;
    border-radius: 999px;
    background: var(--accent);
    color: inherit;

    &:disabled {
        opacity: 0.5;
    }
}

/* Only a thread under "Needs a reply" can be resolved. */
.workspace:not(:has(#unanswered-threads [aria-current='true'])) :is(#resolve-thread, #resolve-error) {
    display: none;
}

#resolve-error {
    padding: 8px 20px;
    border-bottom: 1px solid var(--border);
    background: var(--surface);
}

/* The reversed column starts scrolled to the newest message. */
.history {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    padding: 20px;
    overflow-y: auto;
    outline-offset: -3px;

    ol {
        display: grid;
        gap: 12px;
    }

    ol:empty::before {
        content: 'Loading messages…';
        color: var(--secondary-text);
        text-align: center;
    }
}

.message {
    display: grid;
    justify-items: start;
    gap: 4px;

    p {
        max-width: min(85%, 560px);
        padding: 10px 16px;
        border-radius: 20px 20px 20px 6px;
        background: var(--accent);
        white-space: pre-wrap;
    }

    &.from-agent {
        justify-items: end;
    }

    &.from-agent p {
        border-radius: 20px 20px 6px;
        background: var(--primary);
        color: var(--surface);
    }
}
