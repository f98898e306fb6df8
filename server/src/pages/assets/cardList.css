section h2 {
    display: flex;
    justify-content: space-between;
    margin-bottom: 8px;
    color: var(--text-secondary);
    font: 700 0.875rem/1.3 var(--condensed-font);
    letter-spacing: 0.08em;
    text-transform: uppercase;
}

h3,
h4,
.stats dd {
    font: 700 1.25rem/1.2 var(--condensed-font);
}

.card-list {
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--surface);
}

.card-list > li + li {
    border-top: 1px solid var(--border);
}

.card-row {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px 12px;
}

.card-text {
    flex: 1;
}

.thumbnail {
    flex: none;
    width: 52px;
    height: 52px;
    border-radius: 12px;
    font: italic 800 24px/52px var(--condensed-font);
    text-align: center;
    white-space: nowrap;
}

.caption {
    color: var(--text-secondary);
    font-size: 0.875rem;
}

.warning {
    color: var(--warning);
    font-weight: 700;
}

.badge {
    display: inline-block;
    padding: 3px 8px;
    border-radius: 6px;
    background: var(--surface-raised);
    font-size: 0.8125rem;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    vertical-align: 2px;
}

.threat {
    flex: none;
    width: 1.6em;
    background: var(--text);
    clip-path: polygon(50% 0, 100% 25%, 100% 75%, 50% 100%, 0 75%, 0 25%);
    color: var(--surface);
    font: 700 calc(12px + 0.5rem) / 1.8 var(--condensed-font);
    text-align: center;
}

details {
    padding: 0 12px;
}

summary {
    padding: 12px 0;
    color: var(--link);
    font-size: 0.875rem;
    font-weight: 700;
    line-height: 1.25rem;
    cursor: pointer;
}

.stats {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(max(30%, 3.5rem), 1fr));
    gap: 8px;
    margin-bottom: 12px;
    padding: 12px;
    border-radius: 12px;
    background: var(--surface-raised);
    text-align: center;
}

.ability {
    padding-bottom: 12px;
}

.ability-text {
    white-space: pre-line;
}
