.thread {
    display: flex;
    flex-direction: column;

    header {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 12px;
        padding: 8px 20px;
        border-bottom: 1px solid var(--border);
        background: var(--surface);
    }

    h2 {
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
