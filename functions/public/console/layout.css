body {
    display: flex;
    flex-direction: column;
    height: 100dvh;
}

h1,
h2,
p,
ul,
ol {
    margin: 0;
    padding: 0;
    list-style: none;
}

h1,
h2 {
    font-size: 1.25rem;
}

input,
textarea {
    width: 100%;
    min-height: 52px;
    padding: 12px 16px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--background);
    color: inherit;
    font: inherit;

    &:focus-visible {
        outline-width: 2px;
        outline-offset: -2px;
    }
}

.text-button {
    flex: none;
    min-height: 44px;
    padding: 0 8px;
    border: 0;
    background: none;
    color: var(--link);
    font: inherit;
    font-weight: 700;
    cursor: pointer;

    &:hover {
        text-decoration: underline;
    }
}

.secondary,
.placeholder {
    color: var(--secondary-text);
}

.placeholder {
    margin: auto;
    padding: 32px;
    text-align: center;
}

.error {
    color: var(--danger);
    font-size: 0.875rem;
}

:is(.error, .placeholder):empty {
    display: none;
}

.top-bar {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: space-between;
    min-height: 64px;
    padding: 0 20px;
    border-bottom: 6px solid var(--accent);
    background: var(--primary);
    color: var(--surface);

    .text-button {
        color: inherit;
    }
}

.sign-in {
    display: grid;
    flex: 1;
    grid-template-columns: min(100%, 400px);
    place-content: safe center;
    padding: 16px 16px 10vh;
    overflow-y: auto;
    background: var(--accent);

    img {
        width: 100%;
        height: auto;
    }

    .card,
    form {
        display: grid;
        gap: 12px;
    }

    label {
        margin-bottom: -6px;
    }
}

.workspace {
    display: grid;
    flex: 1;
    grid-template: minmax(0, 1fr) / 360px minmax(0, 1fr);
    min-height: 0;
}

.workspace:has(.thread:not([hidden])) .no-thread {
    display: none;
}

/* A narrow window shows either the inbox or the open thread. */
@media (width < 760px) {
    .workspace {
        grid-template-columns: minmax(0, 1fr);
    }

    .no-thread,
    .workspace:has(.thread:not([hidden])) .inbox {
        display: none;
    }
}
