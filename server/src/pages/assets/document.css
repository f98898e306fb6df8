body {
    max-width: 720px;
}

main {
    grid-template-columns: 100%;
    gap: 12px;
}

header {
    margin-bottom: 8px;
}

section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
}

h2 {
    font: 700 1.5rem/1.2 var(--condensed-font);
}

h3 {
    margin-bottom: -8px;
    font-size: 1rem;
}

section p {
    color: var(--text-secondary);
}

section .button {
    width: 100%;
    margin: 6px 0 0;
}
