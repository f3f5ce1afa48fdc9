@font-face {
    font-family: 'DM Sans';
    font-weight: 100 1000;
    src: url('data:font/woff2;base64,{{{fontBase64}}}') format('woff2');
}

/* The app's colors, from src/styles/theme.js. */
:root {
    --primary: #e41366;
    --link: #c40e56;
    --selected-tint: #fde7f0;
    --accent: #94feec;
    --accent-tint: #dffff9;
    --text: #342e37;
    --secondary-text: #6b6470;
    --background: #f5f5f5;
    --surface: #ffffff;
    --border: #dddbe0;
    --danger: #b3261e;
}

* {
    box-sizing: border-box;
}

[hidden] {
    display: none !important;
}

:focus-visible {
    outline: 3px solid var(--text);
    outline-offset: 2px;
}

body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
        1rem/1.5 'DM Sans',
        sans-serif;
    overflow-wrap: anywhere;
}

a {
    color: var(--link);
}

.card {
    padding: 20px;
    border-radius: 20px;
    background: var(--surface);
    box-shadow: 0 2px 8px rgb(52 46 55 / 7%);
}

.button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-height: 52px;
    padding: 8px 24px;
    border: 0;
    border-radius: 999px;
    background: var(--primary);
    color: var(--surface);
    font: inherit;
    font-weight: 700;
    text-decoration: none;
    cursor: pointer;
}

.button:hover,
.button:active {
    background: var(--link);
}

.button:disabled {
    opacity: 0.4;
    cursor: default;
}
