.inbox {
    display: flex;
    flex-direction: column;
    padding: 8px;
    overflow-y: auto;
    border-right: 1px solid var(--border);
    background: var(--surface);

    .error {
        padding: 12px;
    }
}

.thread-group {
    &:not(:has(li)) {
        display: none;
    }

    h2 {
        padding: 12px 12px 4px;
        color: var(--secondary-text);
        font-size: 0.875rem;
    }
}

.thread-row {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: 2px 8px;
    width: 100%;
    padding: 12px;
    border: 0;
    border-radius: 16px;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;

    &:hover {
        background: var(--background);
    }

    &[aria-current='true'] {
        background: var(--selected-tint);
    }

    strong,
    span {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
    }

    span {
        grid-column: 1 / -1;
        color: var(--secondary-text);
        font-size: 0.875rem;
    }

    time {
        font-size: 0.75rem;
    }
}

#unanswered-threads time {
    padding: 2px 10px;
    border-radius: 999px;
    background: var(--accent);
    font-weight: 700;
}
