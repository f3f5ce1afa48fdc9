header {
    padding: 16px;
    border-bottom: 6px solid var(--accent);
    background: var(--primary);
    color: var(--surface);
    font-size: 1.375rem;
    font-weight: 700;
    text-align: center;
}

main.card {
    width: min(100% - 32px, 44rem);
    margin: 16px auto 0;
    padding: clamp(20px, 5vw, 40px);
}

h1 {
    margin: 0 0 16px;
    font-size: 1.5625rem;
    line-height: 1.3;
}

h2 {
    margin: 28px 0 0;
    font-size: 1.25rem;
    line-height: 1.3;
}

p,
ol,
ul,
li {
    margin: 8px 0 0;
}

ol,
ul {
    padding-left: 1.25rem;
}

li::marker {
    color: var(--link);
    font-weight: 700;
}

.summary {
    margin-bottom: 16px;
    padding: 16px;
    border-radius: 12px;
    background: var(--accent-tint);
}

nav {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    padding: 16px 0;
}

nav a {
    padding: 10px 12px;
}
