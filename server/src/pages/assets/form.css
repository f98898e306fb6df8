body {
    max-width: 440px;
}

main {
    padding-inline: 24px;
}

form {
    display: grid;
    gap: 16px;
}

.field {
    display: grid;
    gap: 6px;
}

label {
    color: var(--text-secondary);
    font: 700 0.875rem/1.3 var(--condensed-font);
    letter-spacing: 0.08em;
    text-transform: uppercase;
}

input {
    width: 100%;
    min-height: 48px;
    padding: 12px 14px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    scroll-margin-block: 5rem;
}

input::placeholder {
    color: var(--text-secondary);
}

input:focus-visible {
    outline-offset: -2px;
}

input[aria-invalid] {
    border-color: var(--error);
    outline-color: var(--error);
}

.field-error {
    color: var(--error);
    font-size: 0.875rem;
    font-weight: 700;
}

.notice {
    outline: none;
}

.notice[role='alert'] {
    --tone: var(--error);
}

.notice[role='status'] {
    --tone: var(--success);
}

.button {
    width: 100%;
}

.button.destructive {
    background: var(--error);
    color: var(--surface);
}

.text-buttons {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 16px;
    margin-top: -8px;
}

.text-buttons button {
    min-height: 44px;
    color: var(--link);
    font-weight: 700;
    text-align: start;
}

.footnote {
    color: var(--text-secondary);
    font-size: 0.875rem;
}

/* In a short window or with large text, the icon would push the field under the keyboard. */
@media (max-height: 41em) {
    .app-icon {
        display: none;
    }
}
