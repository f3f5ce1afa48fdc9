body {
    background: var(--accent);
    text-align: center;
}

/* The app's backdrop: a white and a raspberry diagonal. */
body::before,
body::after {
    content: '';
    position: absolute;
    z-index: -1;
    inset: 0 0 auto;
    height: min(250px, 64vw);
}

body::before {
    background: var(--surface);
    clip-path: polygon(0 0, 70% 0, 0 100%);
}

body::after {
    background: var(--primary);
    clip-path: polygon(0 0, 100% 0, 100% 92%, 0 28%);
}

main {
    max-width: 420px;
    margin: 0 auto;
    padding: 5vh 16px 32px;
}

img {
    width: min(100%, 48vh);
    min-width: 260px;
    height: auto;
}

h1 {
    margin: 0 0 16px;
    font-size: 2.5rem;
    line-height: 1.2;
}

h2 {
    margin: 0 0 -8px;
    font-size: 1.25rem;
}

p {
    margin: 0;
    color: var(--secondary-text);
    text-wrap: balance;
}

.card {
    display: grid;
    gap: 16px;
}

code {
    padding: 8px;
    border-radius: 12px;
    background: var(--background);
    font: 700 1.5625rem/1.5 'DM Sans';
    letter-spacing: 0.12em;
    user-select: all;
}
